import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { accountStore, getAccountUser, subscribeToAccount } from '@/api/current-account';
import type { User } from '@/api/generated/client';
import { setInterruptedAction } from '@/stores/account/interrupted-action';
import { syncStatusStore, type SyncStatus } from '@/stores/account/sync-scheduler';

/** `user` is null for a guest. */
export function useAccount(): { user: User | null } {
  const user = useStore(accountStore, (account) => account.user);
  return { user };
}

/** Returns a function that runs `action` at once for a member, and after sign-in for a guest. */
export function useRequireMember(): (action: () => void) => void {
  const navigation = useNavigation();
  return (action) => {
    if (getAccountUser()) return action();
    setInterruptedAction(action);
    navigation.navigate('SignIn');
  };
}

/** Returns how often the user became a guest since mounting, by sign-out, account deletion or a rejected token. */
export function useSignOutCount(): number {
  const [signOutCount, setSignOutCount] = useState(0);
  useEffect(
    () =>
      subscribeToAccount(() => {
        if (!getAccountUser()) setSignOutCount((count) => count + 1);
      }),
    [],
  );
  return signOutCount;
}

export function useSyncStatus(): SyncStatus {
  return useStore(syncStatusStore);
}
