import { useStore } from 'zustand';
import { syncStatusStore, type SyncStatus } from '@/stores/account/sync-scheduler';

export function useSyncStatus(): SyncStatus {
  return useStore(syncStatusStore);
}
