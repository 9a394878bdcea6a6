import {
  getHighProbability,
  type HallStatistics,
  type ModelStatistics,
  type UnitStatistics,
} from '@rokuscope/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Icon, ListRow, Notice, Text } from '@/components/ui';
import { useHallAnalysisLabels } from '@/hooks/hall-analysis/use-hall-analysis-labels';
import { formatPercent } from '@/utils/format-number';
import { joinDetails } from '@/utils/join-details';

const INITIAL_UNIT_COUNT = 3;
const UNIT_PAGE_SIZE = 20;
const LISTED_RUN_COUNT = 2;

export type FindingActions = {
  onOpenModel: (model: ModelStatistics) => void;
  onOpenUnit: (unit: UnitStatistics) => void;
  onOpenPatterns: () => void;
};

/** Without `actions` the card has no controls, for an exported image. */
type FindingsCardProps = { statistics: HallStatistics; actions?: FindingActions };

export function FindingsCard({ statistics, actions }: FindingsCardProps): ReactElement {
  const { t } = useTranslation();
  const { getModelLabel, getRunLabel, describeTotals } = useHallAnalysisLabels();
  const [unitLimit, setUnitLimit] = useState(INITIAL_UNIT_COUNT);
  const { likelyHighUnits, adjacentRuns } = statistics;
  const models = statistics.ranking.filter(({ isLikelyHigh }) => isLikelyHigh);
  const lastDigits = statistics.lastDigits.filter(({ isAboveChance }) => isAboveChance);
  const hiddenUnitCount = likelyHighUnits.length - unitLimit;
  const accessory = actions ? undefined : false;

  if (models.length + likelyHighUnits.length + lastDigits.length + adjacentRuns.length === 0) {
    return (
      <Notice
        tone="neutral"
        icon="remove-circle"
        title={t('hallAnalysis.nothingStandsOut')}
        message={t('hallAnalysis.nothingStandsOutBody')}
      />
    );
  }
  return (
    <Card tone="success" className="px-4 pb-2 pt-4">
      <View className="flex-row items-center gap-2 pb-1">
        <Icon name="star" size={20} color="success" />
        <Text role="heading" variant="heading" color="success" className="flex-1">
          {t('hallAnalysis.likelyHigh')}
        </Text>
      </View>
      {models.map((model) => (
        <ListRow
          key={model.modelName}
          icon="albums"
          tone="success"
          title={getModelLabel(model)}
          description={describeTotals(model)}
          accessory={accessory}
          onPress={() => actions?.onOpenModel(model)}
        />
      ))}
      {lastDigits.map((lastDigit) => (
        <ListRow
          key={lastDigit.digit}
          icon="keypad"
          title={t('hallAnalysis.lastDigit', { digit: lastDigit.digit })}
          description={describeTotals(lastDigit)}
          accessory={accessory}
          onPress={() => actions?.onOpenPatterns()}
        />
      ))}
      {adjacentRuns.length > 0 && (
        <ListRow
          icon="link"
          title={t('hallAnalysis.adjacentRuns')}
          description={joinDetails(...adjacentRuns.slice(0, LISTED_RUN_COUNT).map(getRunLabel))}
          accessory={accessory}
          onPress={() => actions?.onOpenPatterns()}
        />
      )}
      {likelyHighUnits.slice(0, unitLimit).map((unit) => (
        <ListRow
          key={unit.unit}
          icon="locate"
          tone="primary"
          title={t('playSessions.unitLabel', { unit: unit.unit })}
          description={joinDetails(
            getModelLabel(unit),
            unit.probs && `${t('estimate.highProbability')} ${formatPercent(getHighProbability(unit.probs))}`,
          )}
          accessory={accessory}
          onPress={() => actions?.onOpenUnit(unit)}
        />
      ))}
      {actions && hiddenUnitCount > 0 && (
        <Button
          variant="plain"
          size="small"
          label={t('hallAnalysis.moreUnits', { unitCount: Math.min(hiddenUnitCount, UNIT_PAGE_SIZE) })}
          onPress={() => setUnitLimit(unitLimit + UNIT_PAGE_SIZE)}
        />
      )}
    </Card>
  );
}
