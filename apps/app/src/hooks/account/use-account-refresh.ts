import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getErrorResponse } from '@/api/api-error';
import { getCurrentUser } from '@/api/generated/client';
import { subscribeToTokenRejection } from '@/api/http-client';
import { useAdapters } from '@/hooks/use-adapters';
import { i18n } from '@/i18n/i18n';
import { removeAccount, switchToGuest, updateAccountUser } from '@/stores/account/account-lifecycle';
import { showToast } from '@/utils/toast';
import { useAccount } from './use-account';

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
      subscribeToTokenRejection((error) => {
        // Only account_deleted erases the records. Any other 401 can come from an expired token or a proxy.
        if (getErrorResponse(error)?.code === 'account_deleted') {
          showToast('info', i18n.t('errors.account_deleted'));
          void removeAccount(secureStorage);
        } else {
          showToast('info', i18n.t('account.tokenExpired'));
          void switchToGuest(secureStorage);
        }
      }),
    [secureStorage],
  );
}
