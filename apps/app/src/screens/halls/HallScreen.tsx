import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, Screen, ScreenHeader } from '@/components/ui';
import { useHall } from '@/hooks/use-hall';

export function HallScreen({ route }: StaticScreenProps<{ hallId: string }>): ReactElement {
  const { t } = useTranslation();
  const { hall, hasFailed, error, refetch } = useHall(route.params.hallId);
  return (
    <Screen>
      <ScreenHeader title={hall?.name ?? t('halls.hall')} subtitle={hall?.address} />
      {!hall && hasFailed && <ErrorState error={error} onRetry={refetch} />}
    </Screen>
  );
}
