import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, Text } from '@/components/ui';
import { useSignOut } from '@/hooks/account/use-sign-out';

type SignOutSheetProps = { onClose: () => void };

export function SignOutSheet({ onClose }: SignOutSheetProps): ReactElement {
  const { t } = useTranslation();
  const { uploadAndSignOut, discardAndSignOut, unsyncedCount, isPending } = useSignOut();
  const hasUnsyncedChanges = unsyncedCount > 0;

  // The discard button is added above the other two, so the second tap of a double tap on Sign out cannot hit it.
  const footer = (
    <>
      {hasUnsyncedChanges && (
        <Button
          variant="danger"
          label={t('account.discardAndSignOut')}
          onPress={discardAndSignOut}
          isDisabled={isPending}
        />
      )}
      <Button
        variant={hasUnsyncedChanges ? 'secondary' : 'danger'}
        label={t(hasUnsyncedChanges ? 'common.retry' : 'account.signOut')}
        onPress={uploadAndSignOut}
        isLoading={isPending}
      />
      <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
    </>
  );
  return (
    <BottomSheet
      title={t(hasUnsyncedChanges ? 'account.unsyncedTitle' : 'account.signOutTitle')}
      onClose={onClose}
      footer={footer}
    >
      <Text aria-live="polite" color="textSecondary">
        {hasUnsyncedChanges ? t('account.unsyncedBody', { count: unsyncedCount }) : t('account.signOutBody')}
      </Text>
    </BottomSheet>
  );
}
