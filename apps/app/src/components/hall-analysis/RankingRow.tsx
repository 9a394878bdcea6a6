import type { ModelStatistics } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, DivergingBar, Tag, Text } from '@/components/ui';
import { useHallAnalysisLabels } from '@/hooks/hall-analysis/use-hall-analysis-labels';
import { formatPercent } from '@/utils/format-number';
import { formatDiff } from '@/utils/hall-analysis/format-statistics';
import { MeansRow } from './MeansRow';

/** The smallest score that can fill a bar, in medals per 1,000 games. It keeps small scores from looking large. */
const MIN_FULL_SCALE = 200;

/** Returns the score that fills a bar. Small samples are excluded, because their scores are often extreme. */
export function getScoreScale(ranking: ModelStatistics[]): number {
  return Math.max(
    MIN_FULL_SCALE,
    ...ranking.map(({ score, isSmallSample }) => (isSmallSample ? 0 : Math.abs(score ?? 0))),
  );
}

type RankingRowProps = { model: ModelStatistics; rank: number; fullScale: number; onPress?: () => void };

export function RankingRow({ model, rank, fullScale, onPress }: RankingRowProps): ReactElement {
  const { t } = useTranslation();
  const { getModelLabel } = useHallAnalysisLabels();
  const { score, highProbability, isSmallSample, isLikelyHigh } = model;
  return (
    <Card onPress={onPress} className="mb-2 gap-1.5 px-4 py-3">
      <View className="flex-row flex-wrap items-center gap-x-2">
        {score !== null && (
          <Text variant="number" color="textTertiary">
            {rank}
          </Text>
        )}
        <Text
          variant="label"
          color={isSmallSample ? 'textTertiary' : 'textPrimary'}
          className="min-w-32 flex-1"
        >
          {getModelLabel(model)}
        </Text>
        {score === null && highProbability !== null && (
          <Tag
            tone="secondary"
            label={`${t('estimate.highProbability')} ${formatPercent(highProbability)}`}
          />
        )}
        {isSmallSample && <Tag label={t('hallAnalysis.smallSample')} />}
        {isLikelyHigh && <Tag tone="success" icon="star" label={t('hallAnalysis.likelyHighTag')} />}
      </View>
      <MeansRow totals={model} isMuted={isSmallSample} />
      {score !== null && (
        <View className="flex-row items-center gap-3">
          <View className="w-2/5">
            <DivergingBar value={score} fullScale={fullScale} isMuted={isSmallSample} />
          </View>
          <Text variant="caption" color="textTertiary" className="flex-1 text-right">
            {t('hallAnalysis.score', { score: formatDiff(score) })}
          </Text>
        </View>
      )}
    </Card>
  );
}
