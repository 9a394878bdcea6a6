import type { HallStatistics } from '@rokuscope/shared';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AiAnswerCard } from '@/components/ai/AiAnswerCard';
import type { HallSummary } from '@/hooks/hall-analysis/use-hall-analyses';
import type { FindingActions } from './FindingsCard';
import { HallOverview } from './HallOverview';
import { RankingHeading } from './RankingHeading';
import { getScoreScale, RankingRow } from './RankingRow';

type RankingPanelProps = {
  statistics: HallStatistics;
  summary: HallSummary;
  actions: FindingActions;
  footer: ReactElement;
};

export function RankingPanel({ statistics, summary, actions, footer }: RankingPanelProps): ReactElement {
  const { t } = useTranslation();
  const fullScale = getScoreScale(statistics.ranking);
  return (
    <FlashList
      data={statistics.ranking}
      renderItem={({ item, index }) => (
        <RankingRow
          model={item}
          rank={index + 1}
          fullScale={fullScale}
          onPress={() => actions.onOpenModel(item)}
        />
      )}
      keyExtractor={({ modelName }) => modelName}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <View className="gap-3 pb-3 pt-1">
          <HallOverview statistics={statistics} actions={actions} />
          <AiAnswerCard
            task="hall_analysis"
            title={t('hallAnalysis.aiSummary')}
            answer={summary.text === null ? undefined : { summary: summary.text }}
            idleMessage={t('hallAnalysis.aiDisclosure')}
            pendingMessage={t('hallAnalysis.aiPending')}
            isPending={summary.isPending}
            error={summary.error}
            onAsk={summary.requestSummary}
          />
          <RankingHeading hasScores={statistics.diffs.isUsable} />
        </View>
      }
      ListFooterComponent={<View className="py-3">{footer}</View>}
      contentContainerStyle={{ paddingHorizontal: 16 }}
    />
  );
}
