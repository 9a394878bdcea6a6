import type { DayTotals } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { Card, List, Tag, Text } from '@/components/ui';
import { COLORS, getSignColor } from '@/constants/theme';
import { useHallAnalysisLabels } from '@/hooks/hall-analysis/use-hall-analysis-labels';
import type { ModelIdentity } from '@/utils/hall-analysis/history/history-day';
import { summarizeModels, type ModelHistory } from '@/utils/hall-analysis/history/model-history';
import { MeansRow } from '../MeansRow';

const CHART_DAY_COUNT = 30;
const CHART_HEIGHT = 40;

/**
 * The mean diff that fills a bar, in medals per unit. It is the same for all models, so that their bars are
 * comparable.
 */
const FULL_SCALE_DIFF = 1500;

type DailyBarsProps = { meanDiffs: (number | null)[]; isMuted: boolean };

/** Draws one bar per day, with the newest on the right. `meanDiffs` is newest first. */
function DailyBars({ meanDiffs, isMuted }: DailyBarsProps): ReactElement {
  return (
    <Svg
      aria-hidden
      width="100%"
      height={CHART_HEIGHT}
      viewBox={`0 -1 ${CHART_DAY_COUNT} 2`}
      preserveAspectRatio="none"
    >
      <Line x1={0} x2={CHART_DAY_COUNT} y1={0} y2={0} stroke={COLORS.border} strokeWidth={2 / CHART_HEIGHT} />
      {meanDiffs.slice(0, CHART_DAY_COUNT).map((meanDiff, index) => {
        const height = Math.min(1, Math.abs(meanDiff ?? 0) / FULL_SCALE_DIFF);
        return (
          <Rect
            key={index}
            x={CHART_DAY_COUNT - index - 0.85}
            y={(meanDiff ?? 0) > 0 ? -height : 0}
            width={0.7}
            height={height}
            fill={COLORS[getSignColor(meanDiff)]}
            fillOpacity={isMuted ? 0.4 : 0.85}
          />
        );
      })}
    </Svg>
  );
}

type ModelHistoryPanelProps = { days: DayTotals[]; onOpenModel: (model: ModelIdentity) => void };

export function ModelHistoryPanel({ days, onOpenModel }: ModelHistoryPanelProps): ReactElement {
  const { t } = useTranslation();
  const { getModelLabel } = useHallAnalysisLabels();

  function renderModel({ item: model }: { item: ModelHistory }): ReactElement {
    const { totals, isSmallSample, dailyMeanDiffs } = model;
    return (
      <Card onPress={() => onOpenModel(model)} className="mb-2 gap-1.5 px-4 py-3">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="label" color={isSmallSample ? 'textSecondary' : 'textPrimary'} className="shrink">
            {getModelLabel(model)}
          </Text>
          {isSmallSample && <Tag label={t('hallAnalysis.smallSample')} />}
        </View>
        <MeansRow totals={totals} isMuted={isSmallSample} />
        {totals.meanDiff !== null && days.length > 1 && (
          <DailyBars meanDiffs={dailyMeanDiffs} isMuted={isSmallSample} />
        )}
      </Card>
    );
  }

  return (
    <List
      data={summarizeModels(days)}
      renderItem={renderModel}
      keyExtractor={({ modelKey }) => modelKey}
      ListHeaderComponent={
        <Text variant="caption" color="textTertiary" className="pb-2 pt-1">
          {t('forecast.modelsLegend')}
        </Text>
      }
      contentContainerStyle={{ paddingHorizontal: 16 }}
    />
  );
}
