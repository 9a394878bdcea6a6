import { createStore } from 'zustand';
import type { User } from '@/api/generated/client';

export type Account = { user: User; token: string };

/** Both fields are null for a guest. Only account-lifecycle.ts writes to it. */
export const accountStore = createStore<{ user: User | null; token: string | null }>(() => ({
  user: null,
  token: null,
}));

export function getAuthToken(): string | null {
  return accountStore.getState().token;
}

export function getAccountUser(): User | null {
  return accountStore.getState().user;
}

/** Calls `listener` after each sign-in and sign-out. Returns the unsubscribe function. */
export function subscribeToAccount(listener: () => void): () => void {
  return accountStore.subscribe((account, previous) => {
    if (account.token !== previous.token) listener();
  });
}
