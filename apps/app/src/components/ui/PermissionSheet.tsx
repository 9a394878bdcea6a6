import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

type PermissionSheetProps = { title: string; message: string; onClose: () => void };

/** Explains a denied permission and links to the system settings. */
export function PermissionSheet({ title, message, onClose }: PermissionSheetProps): ReactElement {
  const { t } = useTranslation();

  function openSystemSettings(): void {
    onClose();
    void openSettings();
  }

  return (
    <ConfirmSheet
      variant="primary"
      title={title}
      message={message}
      confirmLabel={t('common.openSettings')}
      onConfirm={openSystemSettings}
      onClose={onClose}
    />
  );
}
