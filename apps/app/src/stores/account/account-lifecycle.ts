import type { SecureStorageAdapter } from '@/adapters/secure-storage';
import { accountStore, getAccountUser, type Account } from '@/api/current-account';
import type { User } from '@/api/generated/client';
import { queryClient } from '@/api/query-client';
import { persistOptions } from '@/api/query-persistence';
import { flushWrites } from '@/storage/storage-writer';
import { moveGuestData, openDeviceStores, openOwnerStores, removeOwnerData } from '@/stores/registry';
import { userValue } from './stored-user';

const TOKEN_KEY = 'auth-token';

async function activateAccount(account: Account): Promise<void> {
  await flushWrites();
  await openOwnerStores(account.user.id);
  await moveGuestData();
  accountStore.setState(account);
}

export async function clearQueryCache(): Promise<void> {
  queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
  void queryClient.resetQueries();
  await persistOptions.persister.removeClient();
}

/** Loads device storage for the stored account, or for the guest. */
export async function restoreAccount(secureStorage: SecureStorageAdapter): Promise<void> {
  accountStore.setState({ user: null, token: null });
  await openDeviceStores();
  const user = userValue.get();
  // The iOS keychain keeps the token after the app is uninstalled, so a token without a stored user is ignored.
  if (!user) return openOwnerStores(null);

  // An unreadable keychain must not prevent the launch; the user signs in again.
  const token = await secureStorage.getItem(TOKEN_KEY).catch(() => null);
  await (token === null ? switchToGuest(secureStorage) : activateAccount({ user, token }));
}

/** Stores the token and the user, opens the account's stores and moves the guest's records into them. */
export async function switchToAccount(secureStorage: SecureStorageAdapter, account: Account): Promise<void> {
  await secureStorage.setItem(TOKEN_KEY, account.token);
  await userValue.set(account.user);
  await activateAccount(account);
  // The guest's cache holds only public data, so it is invalidated instead of cleared. Clearing it would unmount the
  // content of the screen that asked for sign-in.
  void queryClient.invalidateQueries();
}

/** Deletes the token and opens the guest's stores. The account's records stay on the device for its next sign-in. */
export async function switchToGuest(secureStorage: SecureStorageAdapter): Promise<void> {
  accountStore.setState({ user: null, token: null });
  await clearQueryCache();
  await openOwnerStores(null);
  await userValue.set(undefined);
  await secureStorage.removeItem(TOKEN_KEY);
}

/** Switches to the guest and deletes the records and files of the signed-in account, if any, from the device. */
export async function removeAccount(secureStorage: SecureStorageAdapter): Promise<void> {
  const user = getAccountUser();
  if (!user) return;
  // Clearing the token first aborts a running sync, which could otherwise write records after their removal.
  accountStore.setState({ user: null, token: null });
  await removeOwnerData(user.id);
  await switchToGuest(secureStorage);
}

/** Ignores a `user` who has signed out since the request was sent. */
export function updateAccountUser(user: User): void {
  if (getAccountUser()?.id !== user.id) return;
  accountStore.setState({ user });
  void userValue.set(user);
}
