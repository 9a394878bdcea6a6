import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getCurrentUser } from '@/api/generated/client';
import { subscribeToTokenRejection } from '@/api/http-client';
import { queryClient } from '@/api/query-client';
import { useAdapters } from '@/hooks/use-adapters';
import { i18n } from '@/i18n/i18n';
import { switchToGuest, updateAccountUser } from '@/stores/account/account-lifecycle';
import { showToast } from '@/utils/toast';
import { useAccount } from './use-account';
import { ACCOUNT_DELETION_KEY } from './use-account-deletion';

/** Keeps the name, role and ban state current, and returns to guest mode when the server rejects the token. */
export function useAccountRefresh(): void {
  const { secureStorage } = useAdapters();
  const { user } = useAccount();

  useQuery({
    queryKey: ['current-user'],
    queryFn: async ({ signal }) => {
      updateAccountUser(await getCurrentUser({ signal }));
      return null;
    },
    enabled: user !== null,
  });

  useEffect(
    () =>
      subscribeToTokenRejection(() => {
        // A deletion invalidates the token before its own response arrives, and must also remove the records.
        if (queryClient.isMutating({ mutationKey: ACCOUNT_DELETION_KEY }) > 0) return;
        showToast('info', i18n.t('account.tokenExpired'));
        void switchToGuest(secureStorage);
      }),
    [secureStorage],
  );
}
