import AsyncStorage from '@react-native-async-storage/async-storage';
import { calculateBalance } from '@rokuscope/shared';
import { flushOrDiscardWrites, storageStatusStore } from '@/storage/storage-writer';
import { countPendingChanges, requestSync } from '@/stores/account/sync-scheduler';
import { calmDraftValue } from '@/stores/calm-chat/calm-messages';
import { lossLimitValue } from '@/stores/calm-chat/loss-limit';
import { guideLanguageValue } from '@/stores/guide/guide-language';
import { hallFavoriteCollection } from '@/stores/halls/hall-favorites';
import { playSessionCollection } from '@/stores/play-sessions/play-sessions';
import { STORES } from '@/stores/registry';
import { getDevice } from '@/stores/settings/device';
import { filterByPeriod } from '@/utils/balance/period';
import { calculateTotals } from '@/utils/balance/totals';
import { createSessionSnapshot } from '@/utils/play-sessions/session-snapshot';
import { installFakeApi } from '../fake-api';
import { createFakeSyncServer } from '../fake-sync-server';
import { installIosStorage, iosStorage } from '../ios-async-storage';
import {
  createReleasedSyncServer,
  GUEST_DEVICE,
  installReleasedStorage,
  launchAndLoadAll,
  MEMBER_DEVICE,
} from './released-device';

installIosStorage();

/** Favourites get new ids, and await their first upload. */
const FAVORITES = [{ hallId: 'sample_shinjuku', hallName: 'サンプルホール新宿' }];

const COLLECTIONS = STORES.filter((store) => store.listLoaded && store !== hallFavoriteCollection);

/** Returns "<collection>/<id>" for each loaded record. */
function listRecordKeys() {
  return COLLECTIONS.flatMap(({ options, listLoaded }) =>
    listLoaded().map(({ id }) => `${options.name}/${id}`),
  ).sort();
}

function listReleasedRecordKeys({ storage }) {
  return Object.keys(storage)
    .map((key) => key.slice(key.indexOf('/') + 1))
    .filter((key) => COLLECTIONS.some(({ options }) => key.startsWith(`${options.name}/`)))
    .sort();
}

describe.each([
  ['guest', GUEST_DEVICE],
  ['member', MEMBER_DEVICE],
])("a %s's storage from commit 8c8f33d", (_, device) => {
  beforeEach(async () => {
    await installReleasedStorage(device);
    await launchAndLoadAll();
    await launchAndLoadAll();
  });

  it('keeps every record', () => {
    expect(listRecordKeys()).toEqual(listReleasedRecordKeys(device));
  });

  it('keeps the favourites', () => {
    expect(hallFavoriteCollection.listLoaded()).toMatchObject(FAVORITES);
  });

  it('has no unreadable record', () => {
    expect(storageStatusStore.getState().unreadableRecordCount).toBe(0);
  });

  it('keeps the single values', () => {
    expect([getDevice(), guideLanguageValue.get(), lossLimitValue.get(), calmDraftValue.get()]).toMatchObject(
      [
        { onboarded: true, uiLanguage: 'en' },
        { language: 'ko' },
        { limitYen: 30_000 },
        { text: 'Half-typed message' },
      ],
    );
  });

  it("keeps each session's net result", () => {
    for (const { id, balanceYen } of device.expected.sessions)
      expect(calculateBalance(playSessionCollection.get(id)).balanceYen).toBe(balanceYen);
  });

  it("keeps each session's counts", () => {
    // released-estimates.test.tsx covers these fields.
    const omittedFields = { settingHintIds: undefined, hintCounts: undefined, hallTendency: undefined };
    for (const { id, snapshot } of device.expected.sessions) {
      const upgradedSnapshot = createSessionSnapshot(playSessionCollection.get(id));
      expect({ ...upgradedSnapshot, ...omittedFields }).toEqual({ ...snapshot, ...omittedFields });
    }
  });

  it('keeps the total balance', () => {
    const sessions = filterByPeriod(playSessionCollection.listLoaded(), { unit: 'all' });
    expect(calculateTotals(sessions).balanceYen).toBe(device.expected.totalBalanceYen);
  });

  it('removes the keys of single records', async () => {
    const keys = await AsyncStorage.getAllKeys();
    expect(keys.filter((key) => key in device.storage && !key.includes('/sync-cursors/'))).toEqual([]);
  });
});

it('loses nothing when the app is killed at any point of the conversion', async () => {
  for (let operationCount = 0, isKilled = true; isKilled; operationCount += 1) {
    await AsyncStorage.clear();
    await installReleasedStorage(MEMBER_DEVICE);
    iosStorage.remainingOperationCount = operationCount;
    await launchAndLoadAll().catch(() => {});
    await flushOrDiscardWrites('');
    isKilled = iosStorage.remainingOperationCount < 0;

    iosStorage.restartProcess();
    await launchAndLoadAll();
    expect(listRecordKeys()).toEqual(listReleasedRecordKeys(MEMBER_DEVICE));
    expect(hallFavoriteCollection.listLoaded()).toMatchObject(FAVORITES);
    expect(await countPendingChanges()).toBe(MEMBER_DEVICE.expected.pendingCount + FAVORITES.length);
    await flushOrDiscardWrites('');
  }
});

describe("the first sync of a member's converted storage", () => {
  const { active, deleted, unconfirmed, unsynced } = MEMBER_DEVICE.sessionIds;
  let sessions;
  let syncSessions;

  beforeEach(async () => {
    sessions = createReleasedSyncServer('play_session');
    const estimates = createReleasedSyncServer('estimate');
    const analyses = createReleasedSyncServer('hall_analysis');
    syncSessions = jest.fn(({ body }) => sessions.syncRecords(body));
    installFakeApi({
      'POST /hall-favorites/sync': ({ body }) => createFakeSyncServer().syncRecords(body),
      'POST /hall-notes/sync': ({ body }) => createFakeSyncServer().syncRecords(body),
      'POST /sessions/sync': syncSessions,
      'POST /stored-medal-adjustments/sync': ({ body }) => createFakeSyncServer().syncRecords(body),
      'POST /estimates/sync': ({ body }) => estimates.syncRecords(body),
      'POST /hall-analyses/sync': ({ body }) => analyses.syncRecords(body),
    });
    await installReleasedStorage(MEMBER_DEVICE);
    await launchAndLoadAll();
    await requestSync();
  });

  it('uploads only the sessions that were pending', () => {
    const { changes } = syncSessions.mock.calls[0][0].body;
    expect(changes.map(({ id }) => id).sort()).toEqual([active, deleted, unconfirmed, unsynced].sort());
  });

  it('continues the download at the stored cursor', () => {
    expect(syncSessions.mock.calls[0][0].body.cursor).toBeGreaterThan(0);
  });

  it('applies the pending deletion', () => {
    expect(sessions.getRecords().map(({ id }) => id)).not.toContain(deleted);
  });

  it('leaves no change or conflict pending', async () => {
    expect(await countPendingChanges()).toBe(0);
  });
});
