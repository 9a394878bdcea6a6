import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';

type SubtractModeButtonProps = { isSubtracting: boolean; onChange: (isSubtracting: boolean) => void };

export function SubtractModeButton({ isSubtracting, onChange }: SubtractModeButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      variant={isSubtracting ? 'danger' : 'filled'}
      icon="remove"
      label={t('counter.subtractMode')}
      isSelected={isSubtracting}
      onPress={() => onChange(!isSubtracting)}
    />
  );
}
