import AsyncStorage from '@react-native-async-storage/async-storage';
import { restoreAccount } from '@/stores/account/account-lifecycle';
import { STORES } from '@/stores/registry';
import rowsByTable from '../../../../packages/api/test/upgrade/database-rows.json';
import { createFakeAdapters } from '../fake-adapters';
import { createFakeSyncServer } from '../fake-sync-server';
import { AUTH_TOKEN } from '../users';

// Commit 8c8f33d wrote these files. `expected` holds what that commit computed from `storage`.
export { default as GUEST_DEVICE } from './guest-device.json';
export { default as MEMBER_DEVICE } from './member-device.json';

export function installReleasedStorage({ storage }) {
  return AsyncStorage.multiSet(Object.entries(storage));
}

/** Opens storage as a launch does, then loads every record. */
export async function launchAndLoadAll() {
  const { secureStorage } = createFakeAdapters();
  await secureStorage.setItem('auth-token', AUTH_TOKEN);
  await restoreAccount(secureStorage);
  for (const store of STORES) await store.load?.('all');
}

/** Returns the server's records of `kind` that belong to MEMBER_DEVICE. */
export function createReleasedSyncServer(kind) {
  return createFakeSyncServer(
    rowsByTable.synced_records
      .filter((row) => row.kind === kind)
      .map((row) => ({
        ...row,
        changeId: row.change_id,
        formatVersion: row.format_version,
        replacedChanges: [],
      })),
  );
}
