import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { deleteAccount } from '@/api/generated/client';
import { removeAccount } from '@/stores/account-lifecycle';
import { showToast } from '@/utils/toast';
import { useAdapters } from './use-adapters';
import { useErrorToast } from './use-error-toast';

export const ACCOUNT_DELETION_KEY = ['account-deletion'];

export function useAccountDeletion(): { confirmDeletion: () => void; isPending: boolean } {
  const { t } = useTranslation();
  const { secureStorage } = useAdapters();
  const showError = useErrorToast();
  const { mutate, isPending } = useMutation({
    mutationKey: ACCOUNT_DELETION_KEY,
    mutationFn: async () => {
      await deleteAccount();
      await removeAccount(secureStorage);
    },
    onSuccess: () => showToast('success', t('account.deleted')),
    onError: (error) => showError(error),
  });
  return { confirmDeletion: mutate, isPending };
}
