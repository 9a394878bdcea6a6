import { randomUUID } from 'node:crypto';
import { FORMAT_VERSIONS } from '../../apps/app/test/storage-entries.ts';
import { API_URL } from '../support/environment.ts';
import { expect, test } from '../support/fixtures.ts';
import { buildPlaySession } from '../support/play-sessions.ts';

const LOCAL_FIELDS = {
  hallId: 'sample_shinjuku',
  hallName: 'サンプルホール新宿',
  unit: 327,
  games: 4120,
  big: 17,
  reg: 16,
  koyaku: { grape: 721 },
  investment: 9000,
  payout: 1190,
};
const REMOTE_FIELDS = {
  games: 3000,
  big: 12,
  reg: 10,
  koyaku: { grape: 512 },
  investment: 12_000,
  payout: 0,
};

/** Acts as the member's other device. Returns the stored sessions, except those of `changes`. */
async function syncSessions(request, { headers }, changes = []) {
  const response = await request.post(`${API_URL}/sessions/sync`, {
    failOnStatusCode: true,
    headers,
    data: { cursor: 0, changes },
  });
  return (await response.json()).items.flatMap(({ data }) => data ?? []);
}

/** Opens the counter of a session that the other device has edited or, with null `remoteFields`, deleted. */
async function openConflict({ page, request, signIn, openApp }, remoteFields) {
  const member = await signIn();
  const session = buildPlaySession({ ...LOCAL_FIELDS, ownerId: member.id });
  await openApp(`/sessions/${session.id}`, { [`${member.id}/play-sessions`]: [session] });
  await expect.poll(() => syncSessions(request, member)).toHaveLength(1);

  const data = remoteFields && buildPlaySession({ ...LOCAL_FIELDS, ...remoteFields, id: session.id });
  const formatVersion = FORMAT_VERSIONS['play-sessions'] ?? 1;
  await syncSessions(request, member, [
    { id: session.id, data, formatVersion, baseRevision: 1, changeId: randomUUID(), attempt: 1 },
  ]);
  await page.getByRole('button', { name: /^BIG 17/ }).click();
  return { member, session };
}

test('edits on two devices', async ({ page, request, t, tapButton, openApp, signIn, captureScreen }) => {
  const { member, session } = await openConflict({ page, request, signIn, openApp }, REMOTE_FIELDS);
  const toast = page.getByRole('alert').getByText(t('syncConflicts.editToast'));
  await toast.waitFor();
  await captureScreen('conflict-toast');
  await toast.waitFor({ state: 'hidden' });
  await captureScreen('conflict-counter');
  await tapButton('common.back');
  await captureScreen('conflict-list');
  await tapButton('syncConflicts.editLabel');
  await tapButton('syncConflicts.choose');
  await captureScreen('conflict-choice');
  await tapButton('syncConflicts.keepThis');
  await captureScreen('conflict-confirmation');
  await tapButton('common.delete');
  await expect.poll(() => syncSessions(request, member)).toMatchObject([{ id: session.id, big: 18 }]);
  await captureScreen('conflict-resolved');
});

test('edit of a deleted session', async ({ page, request, t, tapButton, openApp, signIn, captureScreen }) => {
  await openConflict({ page, request, signIn, openApp }, null);
  await page.getByText(t('syncConflicts.deletionToast')).click();
  await captureScreen('conflict-deletion');
  await tapButton('syncConflicts.choose');
  await captureScreen('conflict-deletion-choice');
});
