import type { HallStatistics } from '@rokuscope/shared';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AiAnswerCard } from '@/components/ai/AiAnswerCard';
import { Button, SwitchRow } from '@/components/ui';
import type { HallSummary } from '@/hooks/hall-analysis/use-hall-analyses';
import type { FindingActions } from './FindingsCard';
import { HallOverview } from './HallOverview';
import { RankingHeading } from './RankingHeading';
import { getScoreScale, RankingRow } from './RankingRow';

type RankingPanelProps = {
  statistics: HallStatistics;
  summary: HallSummary;
  actions: FindingActions;
  onOpenHistory: () => void;
  footer: ReactElement;
};

export function RankingPanel({
  statistics,
  summary,
  actions,
  onOpenHistory,
  footer,
}: RankingPanelProps): ReactElement {
  const { t } = useTranslation();
  const [hidesSmallSamples, setHidesSmallSamples] = useState(false);
  const { ranking } = statistics;
  const fullScale = getScoreScale(ranking);
  const largeSamples = ranking.filter(({ isSmallSample }) => !isSmallSample);

  const smallSampleSwitch = largeSamples.length > 0 && largeSamples.length < ranking.length && (
    <SwitchRow
      label={t('hallAnalysis.hideSmallSamples')}
      isOn={hidesSmallSamples}
      onChange={setHidesSmallSamples}
    />
  );
  return (
    <FlashList
      data={hidesSmallSamples ? largeSamples : ranking}
      renderItem={({ item }) => (
        <RankingRow
          model={item}
          rank={ranking.indexOf(item) + 1}
          fullScale={fullScale}
          onPress={() => actions.onOpenModel(item)}
        />
      )}
      keyExtractor={({ modelName }) => modelName}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <View className="gap-3 pb-3 pt-1">
          <HallOverview statistics={statistics} actions={actions} />
          <Button
            variant="tonal"
            size="small"
            icon="analytics"
            label={t('hallAnalysis.openHistory')}
            onPress={onOpenHistory}
          />
          <AiAnswerCard
            task="hall_analysis"
            title={t('hallAnalysis.aiSummary')}
            answer={summary.text === null ? undefined : { summary: summary.text }}
            pendingMessage={t('hallAnalysis.aiPending')}
            isPending={summary.isPending}
            error={summary.error}
            onAsk={summary.requestSummary}
          />
          <RankingHeading hasScores={statistics.diffs.isUsable} />
          {smallSampleSwitch}
        </View>
      }
      ListFooterComponent={<View className="py-3">{footer}</View>}
      contentContainerStyle={{ paddingHorizontal: 16 }}
    />
  );
}
