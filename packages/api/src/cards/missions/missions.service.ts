import { Injectable } from '@nestjs/common';
import { Clock } from '../../adapters/clock.ts';
import { Database } from '../../database/database.ts';
import { ApiError } from '../../http/api-error.ts';
import type { OwnedPack } from '../cards.schemas.ts';
import { CardsService } from '../cards.service.ts';
import { MissionsRepository } from './missions.repository.ts';
import type { Mission } from './missions.schemas.ts';

@Injectable()
export class MissionsService {
  constructor(
    private readonly cardsService: CardsService,
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly missionsRepository: MissionsRepository,
  ) {}

  listMissions(userId: string | undefined): Promise<Mission[]> {
    return this.missionsRepository.listMissions(userId, this.clock.getCurrentDate());
  }

  /** A repeated claim returns the same pack. sold_out rolls the transaction back, so the mission stays done. */
  async claimReward(userId: string, missionId: string): Promise<OwnedPack> {
    const packId = await this.missionsRepository.findRewardPackId(missionId);
    if (!packId) throw new ApiError('not_found', `missionId (${missionId}) does not exist`);

    return this.database.runMemberTransaction([userId], async (transaction) => {
      if (!(await this.missionsRepository.markMissionClaimed(transaction, userId, missionId)))
        throw new ApiError('mission_not_done', `Mission (${missionId}) is not done`);
      return this.cardsService.grantPack(transaction, { userId, missionId, packId });
    });
  }
}
