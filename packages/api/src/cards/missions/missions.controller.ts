import { Controller, Get, Param, Post } from '@nestjs/common';
import { Access } from '../../access/access.decorator.ts';
import type { AuthUser } from '../../access/auth-user.ts';
import { CurrentUser } from '../../access/current-user.decorator.ts';
import { catalogIdSchema } from '../../http/common.schemas.ts';
import { ResponseSchema } from '../../http/response-schema.decorator.ts';
import { ownedPackSchema, type OwnedPack } from '../cards.schemas.ts';
import { missionListSchema, type MissionList } from './missions.schemas.ts';
import { MissionsService } from './missions.service.ts';

@Controller('missions')
export class MissionsController {
  constructor(private readonly missionsService: MissionsService) {}

  /** Not paginated, because the app needs the whole list to mark the halls that have missions, also offline. */
  @Get()
  @Access('guest')
  @ResponseSchema(missionListSchema)
  async listMissions(@CurrentUser() user: AuthUser | undefined): Promise<MissionList> {
    return { items: await this.missionsService.listMissions(user?.id), nextCursor: null };
  }

  @Post(':missionId/claim')
  @Access('member')
  @ResponseSchema(ownedPackSchema)
  claimMissionReward(
    @CurrentUser() user: AuthUser,
    @Param('missionId', { schema: catalogIdSchema }) missionId: string,
  ): Promise<OwnedPack> {
    return this.missionsService.claimReward(user.id, missionId);
  }
}
