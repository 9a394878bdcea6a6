import { openURL } from 'expo-linking';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { showToast } from '@/utils/toast';

type CallButtonProps = { phoneNumber: string; name?: string } & Pick<
  ComponentProps<typeof Button>,
  'variant' | 'size' | 'className'
>;

export function CallButton({
  phoneNumber,
  name,
  variant = 'secondary',
  size,
  className,
}: CallButtonProps): ReactElement {
  const { t } = useTranslation();
  const label = name ? `${name} ${phoneNumber}` : phoneNumber;

  function openDialer(): void {
    openURL(`tel:${phoneNumber.replaceAll('-', '')}`).catch(() =>
      showToast('info', t('helpLines.callFailed', { phoneNumber })),
    );
  }

  return (
    <Button
      variant={variant}
      size={size}
      icon="call"
      label={label}
      accessibilityLabel={t('helpLines.call', { phoneNumber: label })}
      onPress={openDialer}
      className={className}
    />
  );
}
