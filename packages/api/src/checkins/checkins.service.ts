import { Injectable } from '@nestjs/common';
import { getDistanceMeters, MAX_CHECKIN_ACCURACY_M, MAX_CHECKIN_DISTANCE_M } from '@rokuscope/shared';
import { Clock } from '../adapters/clock.ts';
import { Database } from '../database/database.ts';
import type { Hall } from '../halls/halls.schemas.ts';
import { HallsService } from '../halls/halls.service.ts';
import { ApiError } from '../http/api-error.ts';
import { MissionProgressService } from '../missions/mission-progress.service.ts';
import { CheckinsRepository } from './checkins.repository.ts';
import type { Checkin, CheckinRequest } from './checkins.schemas.ts';

/** Accuracy is checked first, because an inaccurate position gives a misleading distance. */
function validatePosition(request: CheckinRequest, hall: Hall): void {
  const accuracyM = Math.ceil(request.accuracyM);
  if (accuracyM > MAX_CHECKIN_ACCURACY_M) {
    const message = `accuracyM (${accuracyM}) exceeds ${MAX_CHECKIN_ACCURACY_M}`;
    throw new ApiError('location_inaccurate', message, { accuracyM });
  }
  const distanceM = Math.ceil(getDistanceMeters(request, hall));
  if (distanceM > MAX_CHECKIN_DISTANCE_M) {
    const message = `distanceM (${distanceM}) to hall (${hall.id}) exceeds ${MAX_CHECKIN_DISTANCE_M}`;
    throw new ApiError('too_far_from_hall', message, { distanceM });
  }
}

@Injectable()
export class CheckinsService {
  constructor(
    private readonly checkinsRepository: CheckinsRepository,
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly hallsService: HallsService,
    private readonly missionProgressService: MissionProgressService,
  ) {}

  async createCheckin(userId: string, request: CheckinRequest): Promise<Checkin> {
    const { hallId } = request;
    validatePosition(request, await this.hallsService.getHall(hallId));

    const time = this.clock.getTime();
    const result = await this.database.runTransaction(async (transaction) => {
      const checkin = await this.checkinsRepository.insertCheckin(transaction, userId, request, time);
      if (!checkin) throw new ApiError('already_checked_in', `Hall (${hallId}) already has a check-in today`);
      const event = { userId, hallId, checkinId: checkin.id, time };
      return { checkin, sendMessages: await this.missionProgressService.recordCheckin(transaction, event) };
    });
    result.sendMessages();
    return result.checkin;
  }

  listTodaysCheckins(userId: string): Promise<Checkin[]> {
    return this.checkinsRepository.listCheckinsOfDay(userId, this.clock.getTime());
  }
}
