import { useNavigation } from '@react-navigation/native';
import { KEEP_THRESHOLD, type SlotModel } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EstimateHistory } from '@/components/estimates/EstimateHistory';
import { Card, EmptyState, LineChart, Stat, Text } from '@/components/ui';
import { formatGames, formatPercent } from '@/utils/format-number';
import type { PlaySession } from '@/utils/play-sessions/play-session';
import { getTrend } from '@/utils/play-sessions/trend';

type TrendPanelProps = { session: PlaySession; model: SlotModel };

export function TrendPanel({ session, model }: TrendPanelProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const trend = getTrend(session, model);
  const points = trend.map(({ games, highProbability }) => ({ x: games, y: highProbability }));
  return (
    <>
      {trend.length < 2 ? (
        <EmptyState
          icon="analytics"
          title={t('counter.trendEmptyTitle')}
          message={t('counter.trendEmptyBody')}
        />
      ) : (
        <Card className="gap-2 p-4">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="label">{t('counter.trendTitle')}</Text>
            <Text variant="caption" color="textTertiary">
              - - {t('estimate.keep')} {formatPercent(KEEP_THRESHOLD)}
            </Text>
          </View>
          <LineChart
            points={points}
            referenceY={KEEP_THRESHOLD}
            yDomain={[0, 1]}
            height={150}
            accessibilityLabel={t('counter.trendTitle')}
          />
          <View className="flex-row justify-between border-t border-border pt-2">
            {[trend[0], trend[trend.length - 1]].map(({ games, highProbability }) => (
              <Stat key={games} label={formatGames(games)} value={formatPercent(highProbability)} />
            ))}
          </View>
        </Card>
      )}
      <EstimateHistory
        model={model}
        sessionId={session.id}
        onOpen={(estimateId) => navigation.navigate('EstimateResult', { estimateId })}
      />
    </>
  );
}
