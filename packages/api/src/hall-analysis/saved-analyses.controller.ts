import { Body, Controller, Post } from '@nestjs/common';
import { Access } from '../access/access.decorator.ts';
import type { AuthUser } from '../access/auth-user.ts';
import { CurrentUser } from '../access/current-user.decorator.ts';
import { ResponseSchema } from '../http/response-schema.decorator.ts';
import {
  syncRequestSchema,
  syncResponseSchema,
  type SyncRequest,
  type SyncResponse,
} from '../sync/sync.schemas.ts';
import { SyncService } from '../sync/sync.service.ts';
import { HALL_ANALYSIS_KIND } from './saved-analyses.schemas.ts';

@Controller('hall-analyses')
export class SavedAnalysesController {
  constructor(private readonly syncService: SyncService) {}

  @Post('sync')
  @Access('member', { allowsBanned: true })
  @ResponseSchema(syncResponseSchema)
  syncHallAnalyses(
    @CurrentUser() user: AuthUser,
    @Body({ schema: syncRequestSchema }) request: SyncRequest,
  ): Promise<SyncResponse> {
    return this.syncService.syncRecords(user, HALL_ANALYSIS_KIND, request);
  }
}
