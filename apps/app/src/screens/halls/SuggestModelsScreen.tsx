import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InstalledModelsForm } from '@/components/halls/suggestions/InstalledModelsForm';
import { ErrorState, Screen, ScreenHeader, Skeleton } from '@/components/ui';
import { useHall } from '@/hooks/halls/use-hall';

export function SuggestModelsScreen({ route }: StaticScreenProps<{ hallId: string }>): ReactElement {
  const { t } = useTranslation();
  const { hall, detail, hasFailed, error, refetch } = useHall(route.params.hallId);
  const placeholder = hasFailed ? (
    <ErrorState error={error} onRetry={refetch} />
  ) : (
    <Skeleton className="mx-4 h-64" />
  );
  return (
    <Screen>
      <ScreenHeader title={t('halls.installedModels')} subtitle={hall?.name} />
      {detail ? <InstalledModelsForm hall={detail} /> : placeholder}
    </Screen>
  );
}
