import AsyncStorage from '@react-native-async-storage/async-storage';
import { getOwnerPrefix, removeKeys, type StorageScope } from '@/storage/storage-keys';
import { flushWrites, flushOrDiscardWrites, storageStatusStore } from '@/storage/storage-writer';
import { userValue } from './account/stored-user';
import { aiConsentValue } from './ai/ai-consent';
import { medalAdjustmentCollection, medalAdjustmentSync } from './balance/stored-medals';
import { calmDraftValue, calmMessageCollection } from './calm-chat/calm-messages';
import { lossLimitValue } from './calm-chat/loss-limit';
import { estimateCollection } from './estimates/estimates';
import { guideLanguageValue } from './guide/guide-language';
import { translationCollection } from './guide/translations';
import { hallAnalysisCollection, hallAnalysisSync } from './hall-analysis/hall-analyses';
import { dayTotalsCollection, hallFitCollection } from './hall-analysis/history-cache';
import { seatListsValue } from './hall-analysis/seat-lists';
import { starredUnitCollection } from './hall-analysis/starred-units';
import { hallDefaultsCollection } from './play-sessions/hall-defaults';
import { convertLegacyFavorites, removeLegacyMarkers } from './halls/convert-legacy-halls';
import { hallFavoriteCollection, hallFavoriteSync } from './halls/hall-favorites';
import { hallNoteCollection, hallNoteSync } from './halls/hall-notes';
import { recentHallCollection } from './halls/recent-halls';
import { estimateSync, playSessionSync } from './play-sessions/play-session-sync';
import { playSessionCollection } from './play-sessions/play-sessions';
import { draftCollection } from './posts/drafts';
import { deviceValue } from './settings/device';
import { savedImageCollection } from './settings/saved-images';

/** The syncs run in this order. playSessionSync precedes estimateSync, because estimates reference sessions. */
export const COLLECTION_SYNCS = [
  playSessionSync,
  estimateSync,
  medalAdjustmentSync,
  hallAnalysisSync,
  hallFavoriteSync,
  hallNoteSync,
];

const COLLECTIONS = [
  calmMessageCollection,
  dayTotalsCollection,
  draftCollection,
  estimateCollection,
  hallAnalysisCollection,
  hallFitCollection,
  hallDefaultsCollection,
  hallFavoriteCollection,
  hallNoteCollection,
  medalAdjustmentCollection,
  playSessionCollection,
  recentHallCollection,
  savedImageCollection,
  starredUnitCollection,
  translationCollection,
];

const VALUES = [
  aiConsentValue,
  calmDraftValue,
  deviceValue,
  guideLanguageValue,
  lossLimitValue,
  seatListsValue,
  userValue,
  ...COLLECTION_SYNCS.map(({ cursorValue }) => cursorValue),
];

export const STORES = [...COLLECTIONS, ...VALUES];

function listStores(scope: StorageScope): typeof STORES {
  return STORES.filter(({ options }) => options.scope === scope);
}

async function openStores(
  scope: StorageScope,
  ownerId: string | null,
  storageKeys: readonly string[],
): Promise<void> {
  const openings = listStores(scope).map((store) => store.open(ownerId, storageKeys));
  // Waits for every store before it rejects, so that a retry cannot overlap with a store that is still opening.
  await Promise.allSettled(openings);
  await Promise.all(openings);
}

export async function openDeviceStores(): Promise<void> {
  storageStatusStore.setState({ unreadableRecordCount: 0 });
  const storageKeys = await AsyncStorage.getAllKeys();
  await openStores('device', null, storageKeys);
  await removeLegacyMarkers(storageKeys);
}

async function listOwnerKeys(ownerId: string | null): Promise<string[]> {
  const prefix = getOwnerPrefix(ownerId);
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** Opens every 'owner' store for `ownerId`; null is the guest. */
export async function openOwnerStores(ownerId: string | null): Promise<void> {
  const storageKeys = await listOwnerKeys(ownerId);
  await openStores('owner', ownerId, storageKeys);
  await convertLegacyFavorites(ownerId, storageKeys);
}

/** Moves the guest's data into the stores of the account that is open. */
export async function moveGuestData(): Promise<void> {
  await flushWrites();
  const storageKeys = await listOwnerKeys(null);
  if (storageKeys.length === 0) return;
  for (const store of listStores('owner')) await store.moveGuestData(storageKeys);
}

/** Deletes the records and files of `ownerId`, whose stores are open. */
export async function removeOwnerData(ownerId: string): Promise<void> {
  for (const collection of COLLECTIONS) {
    if (collection.options.scope === 'owner') await collection.deleteFiles();
  }
  await flushOrDiscardWrites(getOwnerPrefix(ownerId));
  await removeKeys(await listOwnerKeys(ownerId));
}
