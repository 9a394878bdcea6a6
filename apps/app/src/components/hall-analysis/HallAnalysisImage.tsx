import type { HallStatistics } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { HallOverview } from './HallOverview';
import { RankingHeading } from './RankingHeading';
import { getScoreScale, RankingRow } from './RankingRow';

const RANKED_MODEL_COUNT = 3;

type HallAnalysisImageProps = { title: string; subtitle: string; statistics: HallStatistics };

export function HallAnalysisImage({ title, subtitle, statistics }: HallAnalysisImageProps): ReactElement {
  const fullScale = getScoreScale(statistics.ranking);
  return (
    <>
      <View>
        <Text variant="headline">{title}</Text>
        <Text variant="bodySmall" color="textTertiary">
          {subtitle}
        </Text>
      </View>
      <HallOverview statistics={statistics} />
      <RankingHeading hasScores={statistics.diffs.isUsable} />
      <View>
        {statistics.ranking.slice(0, RANKED_MODEL_COUNT).map((model, index) => (
          <RankingRow key={model.modelName} model={model} rank={index + 1} fullScale={fullScale} />
        ))}
      </View>
    </>
  );
}
