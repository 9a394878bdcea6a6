import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getErrorResponse } from '@/api/api-error';
import { deleteAccount } from '@/api/generated/client';
import { useAdapters } from '@/hooks/use-adapters';
import { useErrorToast } from '@/hooks/use-error-message';
import { removeAccount } from '@/stores/account/account-lifecycle';
import { showToast } from '@/utils/toast';

export function useAccountDeletion(): { confirmDeletion: () => void; isPending: boolean } {
  const { t } = useTranslation();
  const { secureStorage } = useAdapters();
  const showError = useErrorToast();
  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      await deleteAccount().catch((error: unknown) => {
        // An earlier attempt whose response was lost has already deleted the account.
        if (getErrorResponse(error)?.code !== 'account_deleted') throw error;
      });
      await removeAccount(secureStorage);
    },
    onSuccess: () => showToast('success', t('account.deleted')),
    onError: (error) => {
      if (getErrorResponse(error)?.code === 'unauthorized') showToast('error', t('account.notDeleted'));
      else showError(error);
    },
  });
  return { confirmDeletion: mutate, isPending };
}
