import { readFile } from 'node:fs/promises';
import type { INestApplicationContext } from '@nestjs/common';
import { DAY_MS, getTokyoDayRange } from '@rokuscope/shared';
import { CardImportRepository } from '../../src/cards/import/card-import.repository.ts';
import { cardImportSchema } from '../../src/cards/import/card-import.schemas.ts';
import { CardImportService } from '../../src/cards/import/card-import.service.ts';
import { Database } from '../../src/database/database.ts';
import { SAMPLE_ACCOUNTS } from './accounts.ts';

const PACK_ID = 'neon-reel-1';
const SERIES_DIRECTORY = `data/cards/${PACK_ID}`;
const MISSION_DURATION_MS = 21 * DAY_MS;

const HALL_MISSION = {
  id: 'sample-shinjuku-visit',
  title: {
    ja: '新宿でチェックイン',
    en: 'Check in at Shinjuku',
    'zh-Hans': '在新宿签到',
    'zh-Hant': '在新宿打卡',
    ko: '신주쿠에서 체크인',
    es: 'Haz check-in en Shinjuku',
  },
  kind: 'visit',
  target: 1,
  hallId: 'sample_shinjuku',
  rewardPackId: PACK_ID,
};

/** Loads the shipped series and its missions, moved to a period that starts today. */
export async function loadSampleMissions(app: INestApplicationContext): Promise<void> {
  const database = app.get(Database);
  const cardImportService = new CardImportService(new CardImportRepository(), database);
  // Imports the series only once, because rendering its artwork would delay every restart.
  const { rowCount } = await database.query('SELECT FROM card_packs WHERE id = $1', [PACK_ID]);
  if (rowCount === 0) await cardImportService.importCardFile(`${SERIES_DIRECTORY}/series.json`);

  const { missions } = cardImportSchema.parse(
    JSON.parse(await readFile(`${SERIES_DIRECTORY}/missions.json`, 'utf8')),
  );
  const { start } = getTokyoDayRange(new Date());
  const period = {
    startsAt: start.toISOString(),
    endsAt: new Date(start.getTime() + MISSION_DURATION_MS).toISOString(),
  };
  await cardImportService.importCards({
    missions: [...missions, HALL_MISSION].map((mission) => ({ ...mission, ...period })),
  });

  // Completes one mission for the sample accounts, so that they can claim and open a pack without visiting a hall.
  await database.query(
    `INSERT INTO mission_progress (user_id, mission_id, count, state)
     SELECT users.id, missions.id, target, 'done' FROM users, missions
      WHERE email = ANY($1) AND missions.id = 'three-halls'
         ON CONFLICT DO NOTHING`,
    [SAMPLE_ACCOUNTS.map((account) => account.email)],
  );
}
