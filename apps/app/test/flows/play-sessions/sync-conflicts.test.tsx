import bundledModels from '@rokuscope/shared/data/models.json';
import { act, screen } from '@testing-library/react-native';
import { attachReelPhoto, estimateCollection, getOrCreateEstimate } from '@/stores/estimates/estimates';
import { playSessionCollection } from '@/stores/play-sessions/play-sessions';
import { countPendingChanges, requestSync } from '@/stores/account/sync-scheduler';
import { hashValue } from '@/utils/hash-value';
import { createAccountApi } from '../../account-api';
import { buildPlaySession } from '../../play-sessions';
import { advanceTime, pressButton, renderApp, typeText } from '../../render-app';
import { buildUser } from '../../users';

const USER_ID = buildUser().id;
const MODEL = bundledModels.find(({ id }) => id === 'my-juggler-v');
const origin = buildPlaySession({ ownerId: USER_ID, games: 3000, big: 12, investment: 10_000 });
const copy = { ...origin, id: 'copy', conflictOriginId: origin.id, big: 30, investment: 7000 };

let server;

async function renderMember(path, sessions = [origin], records = {}) {
  server = createAccountApi();
  const app = await renderApp({
    path,
    user: server.user,
    api: server.api,
    records: { [`${USER_ID}/play-sessions`]: sessions, ...records },
  });
  await advanceTime();
  return app;
}

/** The second run uploads what the first one created. */
async function syncTwice() {
  void requestSync();
  void requestSync();
  await advanceTime();
}

const writeRemoteSession = (session) => server.sessions.writeRecord(session.id, session);
const findCopy = () => playSessionCollection.getAll().find(({ conflictOriginId }) => conflictOriginId);

/** `expected` lists [big, conflictOriginId] by ascending BIG count. */
async function expectConvergence(expected) {
  await syncTwice();
  const summarizeSessions = (sessions) =>
    sessions
      .map(({ big, conflictOriginId }) => [big, conflictOriginId])
      .sort(([left], [right]) => left - right);
  expect({
    device: summarizeSessions(playSessionCollection.getAll()),
    server: summarizeSessions(server.sessions.getRecords()),
    pendingCount: countPendingChanges(),
  }).toEqual({ device: expected, server: expected, pendingCount: 0 });
}

function createEstimate() {
  act(() => void getOrCreateEstimate(origin.id, MODEL, { games: 3000, big: 12, reg: 0, koyaku: {} }));
  return estimateCollection.getAll()[0];
}

async function createEditConflict() {
  writeRemoteSession({ ...origin, big: 20 });
  await pressButton(/^BIG 12/);
  await syncTwice();
}

async function createDeletionConflict() {
  server.sessions.writeRecord(origin.id, null);
  for (const { id } of server.estimates.getRecords()) server.estimates.writeRecord(id, null);
  await pressButton(/^BIG 12/);
  await syncTwice();
}

async function resolveConflict(...labels) {
  for (const label of [/Choose$/, ...labels]) await pressButton(label);
}

describe.each([
  ['edited', createEditConflict, 'Second version', [[20, undefined]]],
  ['deleted', createDeletionConflict, 'Copy of a deleted session', []],
])('counting a session that another device %s', (_, createConflict, label, remoteSessions) => {
  beforeEach(() => renderMember(`sessions/${origin.id}`));

  it("labels this device's counts on the open counter", async () => {
    await createConflict();
    expect(screen.getByLabelText(/^BIG 13/)).toBeOnTheScreen();
    expect(screen.getByText(label)).toBeOnTheScreen();
  });

  it('adds later taps to the one copy', async () => {
    await createConflict();
    await pressButton(/^BIG/);
    await expectConvergence([[14, origin.id], ...remoteSessions]);
  });

  it('can undo a tap from before the conflict', async () => {
    await createConflict();
    await pressButton('Undo');
    expect(findCopy().big).toBe(12);
  });

  it('moves an estimate that was not uploaded', async () => {
    const { id } = createEstimate();
    await createConflict();
    expect(server.estimates.getRecords()).toMatchObject([{ id, sessionId: findCopy().id }]);
  });

  it('gives each remaining version an uploaded estimate', async () => {
    createEstimate();
    await syncTwice();
    await createConflict();
    const sessionIds = server.estimates.getRecords().map(({ sessionId }) => sessionId);
    const expectedIds = playSessionCollection.getAll().map(({ id }) => id);
    expect(sessionIds.sort()).toEqual(expectedIds.sort());
  });
});

it('does not restore the id of a deleted session', async () => {
  await renderMember(`sessions/${origin.id}`);
  await createDeletionConflict();
  expect(server.sessions.getRecords().map(({ id }) => id)).not.toContain(origin.id);
});

it('makes no copy of a deleted session without local edits', async () => {
  await renderMember(`sessions/${origin.id}`);
  server.sessions.writeRecord(origin.id, null);
  await expectConvergence([]);
});

it('keeps an open estimate when another device deleted its session', async () => {
  await renderMember(`sessions/${origin.id}`);
  await pressButton('Ask AI');
  await syncTwice();
  act(() => void playSessionCollection.save({ ...origin, investment: 11_000 }));
  server.sessions.writeRecord(origin.id, null);
  await syncTwice();
  expect(screen.getByRole('button', { name: 'Share' })).toBeOnTheScreen();
});

it('saves an open edit form to the copy', async () => {
  await renderMember(`sessions/${origin.id}`);
  for (const label of [/^BIG/, 'Menu', 'Edit session details']) await pressButton(label);
  await typeText('Medals exchanged per ¥100', '5.6');
  writeRemoteSession({ ...origin, big: 20 });
  await syncTwice();
  await pressButton('Save');
  expect(findCopy()).toMatchObject({ big: 13, exchangeRate: 5.6 });
});

it('keeps the reel photo that a discarded version shared', async () => {
  const { adapters } = await renderMember(`sessions/${origin.id}`);
  const estimate = createEstimate();
  act(() => void attachReelPhoto(estimate, { photoUrl: 'reel.jpg', reachJudgement: 'yes', reachReason: '' }));
  await syncTwice();
  await createEditConflict();
  await resolveConflict('Keep this one', 'Delete');
  expect(estimateCollection.getAll()).toMatchObject([{ photoUrl: 'reel.jpg' }]);
  expect(adapters.files.deleteFile).not.toHaveBeenCalled();
});

it('uploads nothing for a synced session that was stored without the conflict fields', async () => {
  const state = {
    id: origin.id,
    revision: 1,
    hash: hashValue(origin),
    isDeleted: false,
    pendingUpload: null,
  };
  await renderMember('sessions', [origin], { [`${USER_ID}/sync-state/play-sessions`]: [state] });
  expect(server.api['POST /sessions/sync'].mock.calls[0][0].body.changes).toEqual([]);
});

describe('an unresolved copy', () => {
  it('is labelled in the list, as is its origin', async () => {
    await renderMember('sessions', [origin, copy]);
    expect(screen.getByRole('button', { name: 'Second version' })).toHaveTextContent(/BIG 30/);
    expect(screen.getByRole('button', { name: /has two versions/ })).toHaveTextContent(/BIG 12/);
  });

  it('is left out of the month summary', async () => {
    await renderMember('sessions', [origin, copy]);
    expect(screen.getByHintText('Balance book')).toHaveTextContent(/-¥10,000/);
  });

  it.each(['Month', 'Year', 'All time'])('is left out of the balance book under %s', async (label) => {
    await renderMember('balance', [origin, copy]);
    await pressButton(label, 'tab');
    expect(screen.getAllByText(/^-¥\d+,000$/)[0]).toHaveTextContent('-¥10,000');
  });

  it('is left out of the loss limit', async () => {
    await renderMember('balance', [origin, copy], {
      'device/loss-limit': [{ id: 'daily', limitYen: 15_000 }],
    });
    expect(screen.getByText(/¥10,000.*¥15,000/)).toBeOnTheScreen();
  });
});

describe('resolving', () => {
  const openVersion = ({ id }) => renderMember(`sessions/${id}`, [origin, copy]);

  describe.each([
    ['origin', origin, copy],
    ['copy', copy, origin],
  ])('on the screen of the %s', (_, thisVersion, otherVersion) => {
    beforeEach(() => openVersion(thisVersion));

    it('keeps this version', async () => {
      await resolveConflict('Keep this one', 'Delete');
      await expectConvergence([[thisVersion.big, undefined]]);
    });

    it('keeps and opens the other version', async () => {
      await resolveConflict('Keep the other', 'Delete');
      await pressButton(/^BIG/);
      await expectConvergence([[otherVersion.big + 1, undefined]]);
    });

    it('keeps both versions', async () => {
      await resolveConflict('Keep both');
      await expectConvergence([
        [12, undefined],
        [30, undefined],
      ]);
    });
  });

  it.each([
    [['Keep as a session'], [[30, undefined]]],
    [['Delete session', 'Delete'], []],
  ])('applies %j to the copy of a deleted session', async (labels, expected) => {
    await renderMember(`sessions/${copy.id}`, [copy]);
    await resolveConflict(...labels);
    await expectConvergence(expected);
  });

  it("merges another device's choice with this device's taps", async () => {
    await openVersion(copy);
    await pressButton(/^BIG/);
    writeRemoteSession({ ...copy, conflictOriginId: undefined });
    server.sessions.writeRecord(origin.id, null);
    await expectConvergence([[31, undefined]]);
  });

  it("merges this device's choice with another device's taps", async () => {
    await openVersion(copy);
    writeRemoteSession({ ...copy, big: 31 });
    await resolveConflict('Keep this one', 'Delete');
    await expectConvergence([[31, undefined]]);
  });

  it('merges the same choice on both devices with later taps', async () => {
    await openVersion(copy);
    writeRemoteSession({ ...copy, conflictOriginId: undefined });
    await resolveConflict('Keep both', /^BIG/);
    await expectConvergence([
      [12, undefined],
      [31, undefined],
    ]);
  });

  it('leaves a copy when each device discarded a different version', async () => {
    await openVersion(copy);
    server.sessions.writeRecord(copy.id, null);
    await resolveConflict('Keep this one', 'Delete');
    await expectConvergence([[30, expect.any(String)]]);
  });

  it.each([
    [
      'origin',
      copy,
      { ...origin, big: 13 },
      [
        [13, undefined],
        [30, origin.id],
      ],
    ],
    [
      'copy',
      origin,
      { ...copy, big: 31 },
      [
        [12, undefined],
        [31, origin.id],
      ],
    ],
  ])(
    'reopens the conflict when the discarded %s has newer counts',
    async (_, keptVersion, edit, expected) => {
      await openVersion(keptVersion);
      writeRemoteSession(edit);
      await resolveConflict('Keep this one', 'Delete');
      await expectConvergence(expected);
    },
  );
});
