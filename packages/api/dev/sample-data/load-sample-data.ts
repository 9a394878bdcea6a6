import type { INestApplicationContext } from '@nestjs/common';
import { loadSampleAccounts } from './accounts.ts';
import { loadSampleHalls } from './halls.ts';
import { loadSampleMissions } from './missions.ts';
import { loadSamplePosts } from './posts.ts';

/** Runs on every start, so each loader is idempotent. */
export async function loadSampleData(app: INestApplicationContext): Promise<void> {
  await loadSampleAccounts(app);
  await loadSampleHalls(app);
  await loadSamplePosts(app);
  await loadSampleMissions(app);
}
