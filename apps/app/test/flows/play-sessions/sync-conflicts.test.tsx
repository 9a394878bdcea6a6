import bundledModels from '@rokuscope/shared/data/models.json';
import { act, screen } from '@testing-library/react-native';
import { countPendingChanges, requestSync } from '@/stores/account/sync-scheduler';
import { estimateCollection, getOrCreateEstimate } from '@/stores/estimates/estimates';
import { deletePlaySession, playSessionCollection } from '@/stores/play-sessions/play-sessions';
import { createAccountApi } from '../../account-api';
import { advanceTime, pressButton } from '../../interactions';
import { buildPlaySession } from '../../play-sessions';
import { renderApp } from '../../render-app';
import { buildUser } from '../../users';

const USER_ID = buildUser().id;
const MODEL = bundledModels.find(({ id }) => id === 'my-juggler-v');
const buildVersion = (overrides) =>
  buildPlaySession({
    id: 'session',
    ownerId: USER_ID,
    games: 3000,
    big: 12,
    investment: 10_000,
    ...overrides,
  });
const session = buildVersion();

let server;

async function renderMember(path, sessions = [session]) {
  server = createAccountApi();
  await renderApp({
    path,
    user: server.user,
    api: server.api,
    records: { [`${USER_ID}/play-sessions`]: sessions },
  });
  await advanceTime();
}

/** The second run uploads what the first one created. */
async function syncTwice() {
  void requestSync();
  void requestSync();
  await advanceTime();
}

const editRemotely = (big = 20) => server.sessions.writeRecord(session.id, buildVersion({ big }));

function deleteRemotely() {
  server.sessions.writeRecord(session.id, null);
  for (const { id } of server.estimates.getRecords()) server.estimates.writeRecord(id, null);
}

async function createConflict(changeRemotely) {
  changeRemotely();
  await pressButton(/^BIG 12/);
  await syncTwice();
}

async function resolveConflict(...labels) {
  for (const label of [/Choose$/, ...labels]) await pressButton(label);
}

/** Expects the device and the server to hold one session for each of `bigCounts`, and as many estimates. */
async function expectConvergence(bigCounts) {
  await syncTwice();
  const summarizeRecords = (sessions, estimates) => ({
    bigCounts: sessions.map(({ big }) => big).sort(),
    estimateCount: estimates.length,
  });
  const expected = { bigCounts, estimateCount: bigCounts.length };
  expect({
    device: summarizeRecords(playSessionCollection.listLoaded(), estimateCollection.listLoaded()),
    server: summarizeRecords(server.sessions.getRecords(), server.estimates.getRecords()),
    pendingCount: await countPendingChanges(),
  }).toEqual({ device: expected, server: expected, pendingCount: 0 });
}

describe('a synced session with an estimate', () => {
  beforeEach(async () => {
    await renderMember(`sessions/${session.id}`);
    act(() => void getOrCreateEstimate(session.id, MODEL, { games: 3000, big: 12, reg: 0, koyaku: {} }));
    await syncTwice();
  });

  it("shows the other version's memo and tags", async () => {
    await createConflict(() =>
      server.sessions.writeRecord(session.id, buildVersion({ memo: 'Corner', tags: ['Event'] })),
    );
    await resolveConflict();
    expect(screen.getByText('Corner · Event')).toBeOnTheScreen();
  });

  it.each([
    ['This session has two versions', editRemotely],
    ['Deleted on another phone', deleteRemotely],
  ])('keeps the open counter and labels it "%s"', async (label, changeRemotely) => {
    await createConflict(changeRemotely);
    expect(screen.getByLabelText(/^BIG 13/)).toBeOnTheScreen();
    expect(screen.getByText(label)).toBeOnTheScreen();
  });

  it("leaves the other device's version on the server until the player chooses", async () => {
    await createConflict(editRemotely);
    expect(server.sessions.getRecords()).toMatchObject([{ big: 20 }]);
  });

  it('counts an open conflict as an unsynced change', async () => {
    await createConflict(editRemotely);
    expect(await countPendingChanges()).toBe(1);
  });

  it.each([
    [['Keep this one', 'Delete'], [13]],
    [['Keep the other', 'Delete'], [20]],
    [['Keep both'], [13, 20]],
  ])('applies %j to two edits', async (labels, expectedBigCounts) => {
    await createConflict(editRemotely);
    await resolveConflict(...labels);
    await expectConvergence(expectedBigCounts);
  });

  it('keeps the taps that both devices make during the conflict', async () => {
    await createConflict(editRemotely);
    await pressButton(/^BIG/);
    editRemotely(21);
    await syncTwice();
    await resolveConflict('Keep both');
    await expectConvergence([14, 21]);
  });

  it.each([
    [['Keep as a session'], [13]],
    [['Delete session', 'Delete'], []],
  ])('applies %j to an edit of a session that another device deleted', async (labels, expectedBigCounts) => {
    await createConflict(deleteRemotely);
    await resolveConflict(...labels);
    await expectConvergence(expectedBigCounts);
  });

  it('is removed when another device deletes it', async () => {
    deleteRemotely();
    await expectConvergence([]);
  });

  it('is removed from the server when this device deletes it', async () => {
    act(() => deletePlaySession(session.id));
    await expectConvergence([]);
  });

  it('returns with its estimate when this device deletes it after another edited it', async () => {
    editRemotely();
    act(() => deletePlaySession(session.id));
    await expectConvergence([20]);
  });
});

describe('a conflict copy from app version 1.0', () => {
  const copy = buildVersion({ id: 'copy', conflictOriginId: session.id, big: 30, investment: 7000 });

  it('is labelled in the list', async () => {
    await renderMember('sessions', [session, copy]);
    expect(screen.getByText('Second version')).toBeOnTheScreen();
  });

  it('is left out of the balance', async () => {
    await renderMember('sessions', [session, copy]);
    expect(screen.getByRole('button', { name: /January balance/ })).toHaveTextContent(/-¥10,000/);
  });

  it('counts in the balance once it is kept', async () => {
    await renderMember(`sessions/${copy.id}`, [session, copy]);
    await resolveConflict('Keep as a session', 'Back');
    expect(screen.getByRole('button', { name: /January balance/ })).toHaveTextContent(/-¥17,000/);
  });
});
