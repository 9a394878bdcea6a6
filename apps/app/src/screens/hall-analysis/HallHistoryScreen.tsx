import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HallHistoryTabs } from '@/components/hall-analysis/history/HallHistoryTabs';
import { EmptyState, IconButton, Screen, ScreenHeader } from '@/components/ui';
import { useHallDays } from '@/hooks/hall-analysis/use-hall-history';

type HallHistoryScreenProps = StaticScreenProps<{ hallId: string; hallName?: string }>;

export function HallHistoryScreen({ route: { params } }: HallHistoryScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const savedDays = useHallDays(params.hallId);
  const hall = { id: params.hallId, name: params.hallName ?? t('hallAnalysis.title') };
  const addAction = {
    label: t('hallInput.title'),
    onPress: () => navigation.navigate('HallAnalysisInput', params),
  };
  return (
    <Screen hasGlow>
      <ScreenHeader
        title={hall.name}
        subtitle={savedDays.length > 0 ? t('forecast.savedDays', { count: savedDays.length }) : undefined}
        actions={<IconButton icon="add-circle-outline" color="textPrimary" {...addAction} />}
      />
      {savedDays.length > 0 ? (
        <HallHistoryTabs key={hall.id} hall={hall} savedDays={savedDays} />
      ) : (
        <EmptyState
          icon="grid"
          title={t('hallAnalysis.emptyTitle')}
          message={t('hallAnalysis.emptyBody')}
          action={addAction}
        />
      )}
    </Screen>
  );
}
