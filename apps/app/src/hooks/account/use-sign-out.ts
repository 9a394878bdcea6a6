import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getAuthToken } from '@/api/current-account';
import { revokeAuthToken } from '@/api/generated/client';
import { useAdapters } from '@/hooks/use-adapters';
import { useErrorToast } from '@/hooks/use-error-message';
import { removeAccount } from '@/stores/account/account-lifecycle';
import { countPendingChanges, requestSync } from '@/stores/account/sync-scheduler';
import { showToast } from '@/utils/toast';

type SignOut = {
  /** Uploads pending changes, and signs out only when none remains. */
  uploadAndSignOut: () => void;
  discardAndSignOut: () => void;
  /** The number of changes that uploadAndSignOut could not upload. */
  unsyncedCount: number;
  isPending: boolean;
};

export function useSignOut(): SignOut {
  const { t } = useTranslation();
  const { secureStorage } = useAdapters();
  const showError = useErrorToast();
  const [unsyncedCount, setUnsyncedCount] = useState(0);

  const upload = useMutation({ mutationFn: () => requestSync('upload').then(countPendingChanges) });
  const signOut = useMutation({
    mutationFn: async () => {
      const headers = { Authorization: `Bearer ${getAuthToken()}` };
      await removeAccount(secureStorage);
      // A failure is ignored so that sign-out works offline. The token then stays valid on the server until it
      // expires.
      revokeAuthToken({ headers }).catch(() => {});
    },
    onSuccess: () => showToast('success', t('account.signedOut')),
    onError: (error) => showError(error),
  });

  // A callback passed to mutate is skipped after unmounting, so closing the sheet cancels the sign-out.
  function uploadAndSignOut(): void {
    upload.mutate(undefined, {
      onSuccess: (pendingCount) => {
        setUnsyncedCount(pendingCount);
        if (pendingCount === 0) signOut.mutate();
      },
    });
  }

  return {
    uploadAndSignOut,
    discardAndSignOut: signOut.mutate,
    unsyncedCount,
    isPending: upload.isPending || signOut.isPending,
  };
}
