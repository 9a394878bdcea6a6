import { Injectable } from '@nestjs/common';
import type { AuthUser } from '../access/auth-user.ts';
import { Database } from '../database/database.ts';
import { ApiError } from '../http/api-error.ts';
import { convertToSyncRecord, planUpload, type RecordKind } from './plan-upload.ts';
import { SyncRepository } from './sync.repository.ts';
import type { SyncChange, SyncRequest, SyncResponse, UploadResult } from './sync.schemas.ts';

@Injectable()
export class SyncService {
  constructor(
    private readonly database: Database,
    private readonly syncRepository: SyncRepository,
  ) {}

  /** Stores a device's changes and returns those of the other devices. A banned user can only download. */
  async syncRecords(
    user: AuthUser,
    kind: RecordKind,
    { cursor, changes }: SyncRequest,
  ): Promise<SyncResponse> {
    const upload = await this.uploadChanges(user, kind, changes);
    const { rows, hasMore } = await this.syncRepository.listRecords(
      { userId: user.id, kind: kind.name },
      cursor,
    );
    const reportedRevisions = new Set(
      [...upload.accepted, ...upload.conflicts].map(({ revision }) => revision),
    );
    return {
      upload,
      items: rows.filter(({ revision }) => !reportedRevisions.has(revision)).map(convertToSyncRecord),
      nextCursor: rows.at(-1)?.revision ?? cursor,
      hasMore,
    };
  }

  async uploadChanges(user: AuthUser, kind: RecordKind, changes: SyncChange[]): Promise<UploadResult> {
    if (changes.length === 0) return { accepted: [], conflicts: [], supersededIds: [], rejectedIds: [] };
    if (user.banned) throw new ApiError('banned', `User (${user.id}) is banned`);

    const scope = { userId: user.id, kind: kind.name };
    const ids = changes.map(({ id }) => id);
    return this.database.runMemberTransaction([user.id], async (transaction) => {
      const counters = await this.syncRepository.lockCounters(transaction, user.id);
      const storedRows = await this.syncRepository.findRecords(transaction, scope, ids);
      const plan = planUpload(kind, changes, storedRows, counters);
      await this.syncRepository.upsertRecords(transaction, scope, plan.rows);
      await this.syncRepository.updateCounters(transaction, user.id, plan.counters);
      return plan.result;
    });
  }
}
