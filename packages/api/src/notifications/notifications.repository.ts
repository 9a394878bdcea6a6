import { Injectable } from '@nestjs/common';
import { createVisibilityCondition } from '../access/visibility.sql.ts';
import { Database, type Queryable } from '../database/database.ts';
import { createPage, MAX_SERIAL_ID, PAGE_ROW_LIMIT } from '../http/pagination.ts';
import type { InboxNotification, NotificationPage, PushMessage } from './notifications.schemas.ts';

type NewNotification = { userId: string; message: PushMessage; createdAt: Date; expiresAt: Date };

@Injectable()
export class NotificationsRepository {
  constructor(private readonly database: Database) {}

  async insertNotification(
    transaction: Queryable,
    { userId, message, createdAt, expiresAt }: NewNotification,
  ): Promise<void> {
    await transaction.query(
      'INSERT INTO notifications (user_id, message, reply_id, created_at, expires_at) VALUES ($1, $2, $3, $4, $5)',
      [userId, message, message.type === 'newReply' ? message.replyId : null, createdAt, expiresAt],
    );
  }

  /** Lists the newest first, without those whose reply the user cannot see. */
  async listNotifications(userId: string, cursor = MAX_SERIAL_ID): Promise<NotificationPage> {
    const { rows } = await this.database.query<InboxNotification>(
      `SELECT notifications.id, message, notifications.created_at AS "createdAt",
              notifications.id <= (SELECT last_read_notification_id FROM users WHERE id = $1) AS "isRead",
              (SELECT json_build_object('authorId', id, 'authorName', display_name, 'text', replies.text)
                 FROM users WHERE id = replies.author_id) AS reply
         FROM notifications LEFT JOIN replies ON replies.id = reply_id
        WHERE user_id = $1 AND notifications.id < $2
          AND (reply_id IS NULL OR ${createVisibilityCondition('replies')})
        ORDER BY notifications.id DESC LIMIT ${PAGE_ROW_LIMIT}`,
      [userId, cursor],
    );
    return createPage(rows, 'id');
  }

  /** Moves the read marker to the user's newest notification whose id is at most `lastReadId`. It never decreases. */
  async updateReadMarker(userId: string, lastReadId: string): Promise<void> {
    await this.database.query(
      `UPDATE users
          SET last_read_notification_id = greatest(
                last_read_notification_id,
                (SELECT max(id) FROM notifications WHERE user_id = $1 AND id <= $2))
        WHERE id = $1`,
      [userId, lastReadId],
    );
  }
}
