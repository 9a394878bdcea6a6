import { Injectable } from '@nestjs/common';
import { DAY_MS } from '@rokuscope/shared';
import { Clock } from '../adapters/clock.ts';
import type { Transaction } from '../database/database.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import { NotificationsRepository } from './notifications.repository.ts';
import type { NotificationPage, PushMessage } from './notifications.schemas.ts';

const NOTIFICATION_LIFETIME_MS = 90 * DAY_MS;

@Injectable()
export class NotificationsService {
  constructor(
    private readonly clock: Clock,
    private readonly notificationsRepository: NotificationsRepository,
    private readonly realtimeService: RealtimeService,
  ) {}

  /**
   * Stores `message` in the user's inbox and, after the commit, pushes it to the devices that have the app open.
   * `transaction` is a member transaction that includes `userId`.
   */
  async notifyUser(transaction: Transaction, userId: string, message: PushMessage): Promise<void> {
    const createdAt = this.clock.getCurrentDate();
    const expiresAt = new Date(createdAt.getTime() + NOTIFICATION_LIFETIME_MS);
    await this.notificationsRepository.insertNotification(transaction, {
      userId,
      message,
      createdAt,
      expiresAt,
    });
    transaction.runAfterCommit(() => this.realtimeService.emitToUser(userId, 'push', message));
  }

  listNotifications(userId: string, cursor: string | undefined): Promise<NotificationPage> {
    return this.notificationsRepository.listNotifications(userId, cursor);
  }

  markNotificationsRead(userId: string, lastReadId: string): Promise<void> {
    return this.notificationsRepository.updateReadMarker(userId, lastReadId);
  }
}
