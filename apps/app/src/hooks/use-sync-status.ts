import { useStore } from 'zustand';
import { syncStatusStore, type SyncStatus } from '@/stores/sync/sync-scheduler';

export function useSyncStatus(): SyncStatus {
  return useStore(syncStatusStore);
}
