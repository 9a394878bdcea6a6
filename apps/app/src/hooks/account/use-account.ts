import { useStore } from 'zustand';
import type { User } from '@/api/generated/client';
import { accountStore } from '@/api/current-account';

/** `user` is null for a guest. */
export function useAccount(): { user: User | null } {
  const user = useStore(accountStore, (account) => account.user);
  return { user };
}
