import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorResponse } from '@/api/api-error';
import { deleteAccount } from '@/api/generated/client';
import { useAdapters } from '@/hooks/use-adapters';
import { useErrorToast } from '@/hooks/use-error-message';
import { removeAccount } from '@/stores/account/account-lifecycle';
import { showToast } from '@/utils/toast';

export const ACCOUNT_DELETION_KEY = ['account-deletion'];

export function useAccountDeletion(): { confirmDeletion: () => void; isPending: boolean } {
  const { t } = useTranslation();
  const { secureStorage } = useAdapters();
  const showError = useErrorToast();
  const hasAttemptedRef = useRef(false);
  const { mutate, isPending } = useMutation({
    mutationKey: ACCOUNT_DELETION_KEY,
    mutationFn: async () => {
      const isRetry = hasAttemptedRef.current;
      hasAttemptedRef.current = true;
      await deleteAccount().catch((error: unknown) => {
        // An earlier attempt whose response was lost has deleted the account, and the token with it.
        if (!isRetry || getErrorResponse(error)?.code !== 'unauthorized') throw error;
      });
      await removeAccount(secureStorage);
    },
    onSuccess: () => showToast('success', t('account.deleted')),
    onError: (error) => showError(error),
  });
  return { confirmDeletion: mutate, isPending };
}
