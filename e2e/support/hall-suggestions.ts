import { randomUUID } from 'node:crypto';
import { queryDatabase } from './database.ts';
import { API_URL } from './environment.ts';
import { test as base } from './fixtures.ts';
import { createMember } from './members.ts';

/** 400 m north of the `hall` fixture's listed position. */
export const HALL_INTERIOR = { latitude: 35.6036, longitude: 139.6, accuracy: 10 };

export const test = base.extend({
  /** A fictional hall without hours or machines. Afterwards it is closed, so that other tests do not find it. */
  hall: async ({ context }, use) => {
    await context.grantPermissions(['geolocation']);
    await context.setGeolocation(HALL_INTERIOR);
    const hall = { id: `test_${randomUUID()}`, name: 'テストホール駅前店' };
    await queryDatabase(
      `INSERT INTO halls (id, name, search_name, prefecture, address, lat, lng)
       VALUES ($1, $2, $2, '神奈川県', '神奈川県川崎市見本町1-1', 35.6, 139.6)`,
      [hall.id, hall.name],
    );
    await use(hall);
    await queryDatabase('DELETE FROM hall_suggestions');
    await queryDatabase('UPDATE halls SET is_closed = true WHERE id = $1', [hall.id]);
  },

  /** Signs in as a new moderator and opens the queue of hall suggestions. */
  openQueue: async ({ page, t, signIn, openApp }, use) => {
    await use(async () => {
      await signIn({ role: 'moderator' });
      await openApp('/moderation');
      await page.getByRole('tab', { name: t('hallSuggestions.queue') }).click();
    });
  },

  analyzeTable: async ({ page, t, hall, openApp, tapButton }, use) => {
    await use(async () => {
      await openApp(`/hall-analyses/new?hallId=${hall.id}&hallName=${encodeURIComponent(hall.name)}`);
      await page
        .getByRole('textbox', { name: t('hallAnalysis.machineData') })
        .fill(
          [
            '機種\t台番\t差枚\tG数',
            'マイジャグラーV\t101\t2,400\t8,000',
            'マイジャグラーV\t102\t-600\t1,000',
            'マイジャグラーV\t103\t0\t0',
            'L東京喰種\t104\t500\t5,000',
            'テストスロット\t105\t-200\t2,000',
            'テストスロット\t106\t100\t3,000',
          ].join('\n'),
        );
      await tapButton('hallAnalysis.analyze');
    });
  },
});

export function sendChange(request, member, change) {
  return request.post(`${API_URL}/hall-suggestions`, {
    headers: member.headers,
    data: change,
    failOnStatusCode: true,
  });
}

export async function approveSuggestions(request) {
  const { headers } = await createMember(request, { role: 'moderator' });
  const queueUrl = `${API_URL}/moderation/hall-suggestions`;
  const { items } = await (await request.get(queueUrl, { headers })).json();
  for (const { id } of items)
    await request.post(`${queueUrl}/${id}/approve`, { headers, failOnStatusCode: true });
}
