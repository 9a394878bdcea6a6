import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Text } from './Text';

type ConfirmSheetProps = {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
  variant?: 'danger' | 'primary';
  isLoading?: boolean;
};

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
  variant = 'danger',
  isLoading,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button variant={variant} label={confirmLabel} onPress={onConfirm} isLoading={isLoading} />
      <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
    </>
  );
  return (
    <BottomSheet title={title} onClose={onClose} footer={footer}>
      <Text color="textSecondary">{message}</Text>
    </BottomSheet>
  );
}
