import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui';

type DisclaimerProps = { className?: string };

export function Disclaimer({ className = 'text-center' }: DisclaimerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="textTertiary" className={className}>
      {t('estimate.disclaimer')}
    </Text>
  );
}
