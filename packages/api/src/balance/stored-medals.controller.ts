import { Controller, Post } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { Access } from '../access/access.decorator.ts';
import type { AuthUser } from '../access/auth-user.ts';
import { CurrentUser } from '../access/current-user.decorator.ts';
import { DocumentedBody } from '../http/documented-body.decorator.ts';
import { ResponseSchema } from '../http/response-schema.decorator.ts';
import { SYNC_TAG } from '../sync/sync-openapi.schemas.ts';
import {
  syncRequestSchema,
  syncResponseSchema,
  type SyncRequest,
  type SyncResponse,
} from '../sync/sync.schemas.ts';
import { SyncService } from '../sync/sync.service.ts';
import { STORED_MEDAL_ADJUSTMENT_KIND, STORED_MEDAL_ADJUSTMENT_SYNC } from './balance.schemas.ts';

@ApiTags(SYNC_TAG)
@Controller('stored-medal-adjustments')
export class StoredMedalsController {
  constructor(private readonly syncService: SyncService) {}

  @Post('sync')
  @Access('member', { allowsBanned: true })
  @ResponseSchema(syncResponseSchema, 200, STORED_MEDAL_ADJUSTMENT_SYNC.response)
  syncStoredMedalAdjustments(
    @CurrentUser() user: AuthUser,
    @DocumentedBody(syncRequestSchema, STORED_MEDAL_ADJUSTMENT_SYNC.request) request: SyncRequest,
  ): Promise<SyncResponse> {
    return this.syncService.syncRecords(user, STORED_MEDAL_ADJUSTMENT_KIND, request);
  }
}
