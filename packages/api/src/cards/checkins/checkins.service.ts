import { Injectable } from '@nestjs/common';
import { MAX_CHECKIN_DISTANCE_M } from '@rokuscope/shared';
import { Clock } from '../../adapters/clock.ts';
import { Database } from '../../database/database.ts';
import { HallsService } from '../../halls/halls.service.ts';
import { validatePosition } from '../../halls/validate-position.ts';
import { ApiError } from '../../http/api-error.ts';
import { MissionProgressService } from '../missions/mission-progress.service.ts';
import { CheckinsRepository } from './checkins.repository.ts';
import type { Checkin, CheckinRequest } from './checkins.schemas.ts';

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
    validatePosition(request, await this.hallsService.getOperatingHall(hallId), MAX_CHECKIN_DISTANCE_M);

    const time = this.clock.getCurrentDate();
    return this.database.runMemberTransaction([userId], async (transaction) => {
      const checkin = await this.checkinsRepository.insertCheckin(transaction, userId, request, time);
      if (!checkin) throw new ApiError('already_checked_in', `Hall (${hallId}) already has a check-in today`);
      const event = { userId, hallId, checkinId: checkin.id, time };
      await this.missionProgressService.recordCheckin(transaction, event);
      return checkin;
    });
  }

  listTodaysCheckins(userId: string): Promise<Checkin[]> {
    return this.checkinsRepository.listCheckinsOfDay(userId, this.clock.getCurrentDate());
  }
}
