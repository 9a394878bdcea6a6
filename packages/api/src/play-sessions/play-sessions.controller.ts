import { Body, Controller, Post } from '@nestjs/common';
import { Access } from '../access/access.decorator.ts';
import type { AuthUser } from '../access/auth-user.ts';
import { CurrentUser } from '../access/current-user.decorator.ts';
import { ResponseSchema } from '../http/response-schema.decorator.ts';
import {
  ESTIMATE_KIND,
  importRequestSchema,
  importResponseSchema,
  PLAY_SESSION_KIND,
  type ImportRequest,
  type ImportResponse,
} from './play-sessions.schemas.ts';
import {
  syncRequestSchema,
  syncResponseSchema,
  type SyncChange,
  type SyncRequest,
  type SyncResponse,
} from '../sync/sync.schemas.ts';
import { SyncService } from '../sync/sync.service.ts';

function assignOwner(changes: SyncChange[], ownerId: string): SyncChange[] {
  return changes.map((change) => ({ ...change, data: change.data && { ...change.data, ownerId } }));
}

@Controller()
export class PlaySessionsController {
  constructor(private readonly syncService: SyncService) {}

  @Post('sessions/import')
  @Access('member')
  @ResponseSchema(importResponseSchema)
  async importPlaySessions(
    @CurrentUser() user: AuthUser,
    @Body({ schema: importRequestSchema }) { sessions, estimates }: ImportRequest,
  ): Promise<ImportResponse> {
    return {
      sessions: await this.syncService.uploadChanges(user, PLAY_SESSION_KIND, assignOwner(sessions, user.id)),
      estimates: await this.syncService.uploadChanges(user, ESTIMATE_KIND, estimates),
    };
  }

  @Post('sessions/sync')
  @Access('member', { allowsBanned: true })
  @ResponseSchema(syncResponseSchema)
  syncPlaySessions(
    @CurrentUser() user: AuthUser,
    @Body({ schema: syncRequestSchema }) { cursor, changes }: SyncRequest,
  ): Promise<SyncResponse> {
    return this.syncService.syncRecords(user, PLAY_SESSION_KIND, {
      cursor,
      changes: assignOwner(changes, user.id),
    });
  }

  @Post('estimates/sync')
  @Access('member', { allowsBanned: true })
  @ResponseSchema(syncResponseSchema)
  syncEstimates(
    @CurrentUser() user: AuthUser,
    @Body({ schema: syncRequestSchema }) request: SyncRequest,
  ): Promise<SyncResponse> {
    return this.syncService.syncRecords(user, ESTIMATE_KIND, request);
  }
}
