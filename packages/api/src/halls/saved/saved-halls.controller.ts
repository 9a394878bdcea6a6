import { Controller, Post } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { Access } from '../../access/access.decorator.ts';
import type { AuthUser } from '../../access/auth-user.ts';
import { CurrentUser } from '../../access/current-user.decorator.ts';
import { DocumentedBody } from '../../http/documented-body.decorator.ts';
import { ResponseSchema } from '../../http/response-schema.decorator.ts';
import { SYNC_TAG } from '../../sync/sync-openapi.schemas.ts';
import {
  syncRequestSchema,
  syncResponseSchema,
  type SyncRequest,
  type SyncResponse,
} from '../../sync/sync.schemas.ts';
import { SyncService } from '../../sync/sync.service.ts';
import {
  HALL_FAVORITE_KIND,
  HALL_FAVORITE_SYNC,
  HALL_NOTE_KIND,
  HALL_NOTE_SYNC,
} from './saved-halls.schemas.ts';

@ApiTags(SYNC_TAG)
@Controller()
export class SavedHallsController {
  constructor(private readonly syncService: SyncService) {}

  @Post('hall-favorites/sync')
  @Access('member', { allowsBanned: true })
  @ResponseSchema(syncResponseSchema, 200, HALL_FAVORITE_SYNC.response)
  syncHallFavorites(
    @CurrentUser() user: AuthUser,
    @DocumentedBody(syncRequestSchema, HALL_FAVORITE_SYNC.request) request: SyncRequest,
  ): Promise<SyncResponse> {
    return this.syncService.syncRecords(user, HALL_FAVORITE_KIND, request);
  }

  @Post('hall-notes/sync')
  @Access('member', { allowsBanned: true })
  @ResponseSchema(syncResponseSchema, 200, HALL_NOTE_SYNC.response)
  syncHallNotes(
    @CurrentUser() user: AuthUser,
    @DocumentedBody(syncRequestSchema, HALL_NOTE_SYNC.request) request: SyncRequest,
  ): Promise<SyncResponse> {
    return this.syncService.syncRecords(user, HALL_NOTE_KIND, request);
  }
}
