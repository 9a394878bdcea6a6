import { SchedulerRegistry } from '@nestjs/schedule';
import { DAY_MS } from '@rokuscope/shared';
import { beforeEach, expect, it } from 'vitest';
import { createRejectedSuggestion } from '../../test/support/hall-suggestions.ts';
import { createMember } from '../../test/support/members.ts';
import { useFeedApp } from '../../test/support/posts.ts';
import { requestCode } from '../../test/support/sign-in.ts';
import { buildEventBatch } from '../../test/support/usage-events.ts';
import { DELETION_BATCH_SIZE, EXPIRING_TABLES } from './retention.repository.ts';
import { RetentionService } from './retention.service.ts';

const app = useFeedApp();

async function listNonEmptyTablesAfter(durationMs) {
  app.clock.advanceTime(durationMs);
  await app.nest.get(RetentionService).deleteExpiredRows();
  const results = await Promise.all(
    EXPIRING_TABLES.map((table) => app.database.query(`SELECT 1 FROM ${table}`)),
  );
  return EXPIRING_TABLES.filter((_, index) => results[index].rowCount > 0);
}

beforeEach(async () => {
  const member = await createMember(app, { role: 'moderator' });
  await requestCode(app, member.email);
  await createRejectedSuggestion(app, member);
  await app.http.post('/events').send(buildEventBatch());
  await app.sendReply(await app.createPost());
});

it('keeps unexpired rows', async () => {
  expect(await listNonEmptyTablesAfter(1000)).toEqual(EXPIRING_TABLES);
});

it('deletes expired rows', async () => {
  expect(await listNonEmptyTablesAfter(90 * DAY_MS)).toEqual([]);
});

it('deletes more rows than one batch holds', async () => {
  await app.database.query(
    `INSERT INTO rate_limits (scope, subject_hash, expires_at, request_count)
     SELECT index::text, '', $1, 1 FROM generate_series(0, $2) AS index`,
    [app.clock.getCurrentDate(), DELETION_BATCH_SIZE],
  );

  expect(await listNonEmptyTablesAfter(DAY_MS)).not.toContain('rate_limits');
});

it('covers every table that has expires_at', async () => {
  const { rows } = await app.database.query(
    `SELECT table_name FROM information_schema.columns WHERE column_name = 'expires_at' ORDER BY table_name`,
  );

  expect(rows.map((row) => row.table_name)).toEqual(EXPIRING_TABLES);
});

it('is scheduled', () => {
  expect(app.nest.get(SchedulerRegistry).doesExist('cron', 'retention')).toBe(true);
});
