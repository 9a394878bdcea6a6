import { Controller, Post } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { Access } from '../access/access.decorator.ts';
import type { AuthUser } from '../access/auth-user.ts';
import { CurrentUser } from '../access/current-user.decorator.ts';
import { ESTIMATE_KIND, ESTIMATE_SYNC } from '../estimates/saved-estimates.schemas.ts';
import { DocumentedBody } from '../http/documented-body.decorator.ts';
import { ResponseSchema } from '../http/response-schema.decorator.ts';
import { SYNC_TAG } from '../sync/sync-openapi.schemas.ts';
import {
  syncRequestSchema,
  syncResponseSchema,
  type SyncChange,
  type SyncRequest,
  type SyncResponse,
} from '../sync/sync.schemas.ts';
import { SyncService } from '../sync/sync.service.ts';
import {
  importRequestSchema,
  importResponseSchema,
  PLAY_SESSION_IMPORT,
  PLAY_SESSION_KIND,
  PLAY_SESSION_SYNC,
  type ImportRequest,
  type ImportResponse,
} from './play-sessions.schemas.ts';

function assignOwner(changes: SyncChange[], ownerId: string): SyncChange[] {
  return changes.map((change) => ({ ...change, data: change.data && { ...change.data, ownerId } }));
}

@ApiTags(SYNC_TAG)
@Controller()
export class PlaySessionsController {
  constructor(private readonly syncService: SyncService) {}

  @Post('sessions/import')
  @Access('member')
  @ResponseSchema(importResponseSchema, 200, PLAY_SESSION_IMPORT.response)
  async importPlaySessions(
    @CurrentUser() user: AuthUser,
    @DocumentedBody(importRequestSchema, PLAY_SESSION_IMPORT.request) { sessions, estimates }: ImportRequest,
  ): Promise<ImportResponse> {
    return {
      sessions: await this.syncService.uploadChanges(user, PLAY_SESSION_KIND, assignOwner(sessions, user.id)),
      estimates: await this.syncService.uploadChanges(user, ESTIMATE_KIND, estimates),
    };
  }

  @Post('sessions/sync')
  @Access('member', { allowsBanned: true })
  @ResponseSchema(syncResponseSchema, 200, PLAY_SESSION_SYNC.response)
  syncPlaySessions(
    @CurrentUser() user: AuthUser,
    @DocumentedBody(syncRequestSchema, PLAY_SESSION_SYNC.request) { cursor, changes }: SyncRequest,
  ): Promise<SyncResponse> {
    return this.syncService.syncRecords(user, PLAY_SESSION_KIND, {
      cursor,
      changes: assignOwner(changes, user.id),
    });
  }

  @Post('estimates/sync')
  @Access('member', { allowsBanned: true })
  @ResponseSchema(syncResponseSchema, 200, ESTIMATE_SYNC.response)
  syncEstimates(
    @CurrentUser() user: AuthUser,
    @DocumentedBody(syncRequestSchema, ESTIMATE_SYNC.request) request: SyncRequest,
  ): Promise<SyncResponse> {
    return this.syncService.syncRecords(user, ESTIMATE_KIND, request);
  }
}
