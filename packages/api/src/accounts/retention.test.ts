import { SchedulerRegistry } from '@nestjs/schedule';
import { DAY_MS } from '@rokuscope/shared';
import { beforeEach, expect, it } from 'vitest';
import { createMember } from '../../test/support/members.ts';
import { requestCode } from '../../test/support/sign-in.ts';
import { useTestApp } from '../../test/support/test-app.ts';
import { buildEventBatch } from '../../test/support/usage-events.ts';
import { EXPIRING_TABLES } from './retention.repository.ts';
import { RetentionService } from './retention.service.ts';

const app = useTestApp();

async function listNonEmptyTablesAfter(durationMs) {
  app.clock.advanceTime(durationMs);
  await app.nest.get(RetentionService).deleteExpiredRows();
  const results = await Promise.all(
    EXPIRING_TABLES.map((table) => app.database.query(`SELECT 1 FROM ${table}`)),
  );
  return EXPIRING_TABLES.filter((_, index) => results[index].rowCount > 0);
}

beforeEach(async () => {
  await requestCode(app, (await createMember(app)).email);
  await app.http.post('/events').send(buildEventBatch());
});

it('keeps unexpired rows', async () => {
  expect(await listNonEmptyTablesAfter(1000)).toEqual(EXPIRING_TABLES);
});

it('deletes expired rows', async () => {
  expect(await listNonEmptyTablesAfter(90 * DAY_MS)).toEqual([]);
});

it('is scheduled', () => {
  expect(app.nest.get(SchedulerRegistry).doesExist('cron', 'retention')).toBe(true);
});
