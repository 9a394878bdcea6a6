import { Injectable } from '@nestjs/common';
import { getTokyoDate } from '@rokuscope/shared';
import { Clock } from '../../adapters/clock.ts';
import type { Transaction } from '../../database/database.ts';
import { NotificationsService } from '../../notifications/notifications.service.ts';
import { MissionProgressRepository, type MissionEvent } from './mission-progress.repository.ts';

type CheckinEvent = { userId: string; hallId: string; checkinId: string; time: Date };
type PostEvent = { userId: string; hallId: string; postId: string };

@Injectable()
export class MissionProgressService {
  constructor(
    private readonly clock: Clock,
    private readonly notificationsService: NotificationsService,
    private readonly progressRepository: MissionProgressRepository,
  ) {}

  recordCheckin(transaction: Transaction, { checkinId, ...event }: CheckinEvent): Promise<void> {
    return this.recordEvent(transaction, {
      ...event,
      keysByKind: { visit: event.hallId, checkinCount: checkinId },
    });
  }

  /** The post counts only if its author has already checked in at the hall on the same day in Asia/Tokyo. */
  async recordPost(transaction: Transaction, { userId, hallId, postId }: PostEvent): Promise<void> {
    const time = this.clock.getCurrentDate();
    if (await this.progressRepository.hasCheckin(transaction, userId, hallId, getTokyoDate(time)))
      await this.recordEvent(transaction, { userId, hallId, time, keysByKind: { postAtHall: postId } });
  }

  private async recordEvent(transaction: Transaction, event: MissionEvent): Promise<void> {
    const missionIds = await this.progressRepository.insertEvent(transaction, event);
    const completedMissions = await this.progressRepository.incrementCounts(
      transaction,
      event.userId,
      missionIds,
    );
    for (const { id, title } of completedMissions)
      await this.notificationsService.notifyUser(transaction, event.userId, {
        type: 'missionDone',
        missionId: id,
        title,
      });
  }
}
