import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui';
import { useAccountDeletion } from '@/hooks/account/use-account-deletion';

type DeleteAccountSheetProps = { onClose: () => void };

export function DeleteAccountSheet({ onClose }: DeleteAccountSheetProps): ReactElement {
  const { t } = useTranslation();
  const { confirmDeletion, isPending } = useAccountDeletion();
  return (
    <ConfirmSheet
      title={t('account.deleteTitle')}
      message={t('account.deleteBody')}
      confirmLabel={t('account.deletePermanently')}
      onConfirm={confirmDeletion}
      onClose={onClose}
      isLoading={isPending}
    />
  );
}
