import { Injectable } from '@nestjs/common';
import { getTokyoDate } from '@rokuscope/shared';
import { Clock } from '../../adapters/clock.ts';
import type { Queryable } from '../../database/database.ts';
import { PushService } from '../../realtime/push.service.ts';
import { MissionProgressRepository, type MissionEvent } from './mission-progress.repository.ts';

/** Sends missionDone for each mission that an event completed. Call it after the event's transaction commits. */
export type SendMissionMessages = () => void;

type CheckinEvent = { userId: string; hallId: string; checkinId: string; time: Date };
type PostEvent = { userId: string; hallId: string; postId: string };

@Injectable()
export class MissionProgressService {
  constructor(
    private readonly clock: Clock,
    private readonly progressRepository: MissionProgressRepository,
    private readonly pushService: PushService,
  ) {}

  recordCheckin(transaction: Queryable, { checkinId, ...event }: CheckinEvent): Promise<SendMissionMessages> {
    return this.recordEvent(transaction, {
      ...event,
      keysByKind: { visit: event.hallId, checkinCount: checkinId },
    });
  }

  /** The post counts only if its author has already checked in at the hall on the same day in Asia/Tokyo. */
  async recordPost(
    transaction: Queryable,
    { userId, hallId, postId }: PostEvent,
  ): Promise<SendMissionMessages> {
    const time = this.clock.getCurrentDate();
    if (!(await this.progressRepository.hasCheckin(transaction, userId, hallId, getTokyoDate(time))))
      return () => {};
    return this.recordEvent(transaction, { userId, hallId, time, keysByKind: { postAtHall: postId } });
  }

  private async recordEvent(transaction: Queryable, event: MissionEvent): Promise<SendMissionMessages> {
    const missionIds = await this.progressRepository.insertEvent(transaction, event);
    const completedMissions = await this.progressRepository.incrementCounts(
      transaction,
      event.userId,
      missionIds,
    );
    return () => {
      for (const { id, title } of completedMissions)
        this.pushService.sendMessage(event.userId, { type: 'missionDone', missionId: id, title });
    };
  }
}
