import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HallAnalysisCard } from '@/components/hall-analysis/HallAnalysisCard';
import { Button, CardListSkeleton, EmptyState, Screen, ScreenFooter, ScreenHeader } from '@/components/ui';
import { useLatestAnalyses } from '@/hooks/hall-analysis/use-hall-analyses';

export function HallAnalysisListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const analyses = useLatestAnalyses();
  return (
    <Screen hasGlow>
      <ScreenHeader title={t('hallAnalysis.title')} />
      {!analyses ? (
        <CardListSkeleton />
      ) : analyses.length === 0 ? (
        <EmptyState icon="grid" title={t('hallAnalysis.emptyTitle')} message={t('hallAnalysis.emptyBody')} />
      ) : (
        <FlashList
          data={analyses}
          renderItem={({ item }) => (
            <HallAnalysisCard
              latestAnalysis={item}
              onPress={() =>
                navigation.navigate('HallHistory', { hallId: item.hallId, hallName: item.hallName })
              }
            />
          )}
          keyExtractor={({ id }) => id}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: 16, paddingTop: 4 }}
        />
      )}
      <ScreenFooter>
        <Button
          icon="add"
          label={t('hallInput.title')}
          onPress={() => navigation.navigate('HallAnalysisInput')}
          className="flex-1"
        />
      </ScreenFooter>
    </Screen>
  );
}
