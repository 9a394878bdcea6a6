import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui';
import { useSignOut } from '@/hooks/use-sign-out';

type SignOutSheetProps = { onClose: () => void };

export function SignOutSheet({ onClose }: SignOutSheetProps): ReactElement {
  const { t } = useTranslation();
  const { uploadAndSignOut, discardAndSignOut, unsyncedCount, isPending } = useSignOut();
  const question =
    unsyncedCount === 0
      ? {
          title: t('account.signOutTitle'),
          message: t('account.signOutBody'),
          confirmLabel: t('account.signOut'),
          onConfirm: uploadAndSignOut,
        }
      : {
          title: t('account.unsyncedTitle'),
          message: t('account.unsyncedBody', { changeCount: unsyncedCount }),
          confirmLabel: t('account.discardAndSignOut'),
          onConfirm: discardAndSignOut,
        };
  return <ConfirmSheet {...question} onClose={onClose} isLoading={isPending} />;
}
