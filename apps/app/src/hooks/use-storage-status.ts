import { useStore } from 'zustand';
import { requestFlush, storageStatusStore } from '@/storage/storage-writer';

type StorageStatus = {
  hasFailedWrites: boolean;
  unreadableRecordCount: number;
  retryFailedWrites: () => void;
  dismissUnreadableRecords: () => void;
};

function dismissUnreadableRecords(): void {
  storageStatusStore.setState({ unreadableRecordCount: 0 });
}

export function useStorageStatus(): StorageStatus {
  const hasFailedWrites = useStore(storageStatusStore, (status) => status.hasFailedWrites);
  const unreadableRecordCount = useStore(storageStatusStore, (status) => status.unreadableRecordCount);
  return {
    hasFailedWrites,
    unreadableRecordCount,
    retryFailedWrites: requestFlush,
    dismissUnreadableRecords,
  };
}
