import type { HallStatistics, UnitStatistics } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, ScreenScrollView, Text } from '@/components/ui';
import { useHallAnalysisLabels } from '@/hooks/hall-analysis/use-hall-analysis-labels';
import { joinDetails } from '@/utils/join-details';
import { LastDigitsCard } from './LastDigitsCard';
import { UnitCell } from './UnitCell';

const MAX_RUN_COUNT = 10;

type PatternsPanelProps = { statistics: HallStatistics; onOpenUnit: (unit: UnitStatistics) => void };

export function PatternsPanel({
  statistics: { lastDigits, adjacentRuns, diffs },
  onOpenUnit,
}: PatternsPanelProps): ReactElement {
  const { t } = useTranslation();
  const { getModelLabel, getRunLabel } = useHallAnalysisLabels();
  return (
    <ScreenScrollView>
      <LastDigitsCard lastDigits={lastDigits} hasDiffs={diffs.isUsable} />
      <Card className="gap-2 p-4">
        <Text role="heading" variant="label">
          {t('hallAnalysis.adjacentRuns')}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {t(adjacentRuns.length > 0 ? 'hallAnalysis.adjacentRunsBody' : 'hallAnalysis.noAdjacentRuns')}
        </Text>
        {adjacentRuns.slice(0, MAX_RUN_COUNT).map((run) => (
          <View key={run[0].unit} className="gap-1 pt-1">
            <Text variant="labelSmall">{joinDetails(getRunLabel(run), getModelLabel(run[0]))}</Text>
            <View className="-mx-0.5 flex-row flex-wrap">
              {run.map((unit) => (
                <UnitCell key={unit.unit} unit={unit} onPress={() => onOpenUnit(unit)} />
              ))}
            </View>
          </View>
        ))}
      </Card>
      <Text variant="caption" color="textTertiary" className="text-center">
        {t('hallAnalysis.patternsHint')}
      </Text>
    </ScreenScrollView>
  );
}
