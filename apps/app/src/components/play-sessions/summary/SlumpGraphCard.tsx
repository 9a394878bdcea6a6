import type { SlotModel } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, LineChart, Text } from '@/components/ui';
import { getSignColor } from '@/constants/theme';
import { formatGames, formatSignedNumber } from '@/utils/format-number';
import type { PlaySession } from '@/utils/play-sessions/play-session';
import { getSlumpPoints } from '@/utils/play-sessions/slump-graph';

function AxisLabel({ text }: { text: string }): ReactElement {
  return (
    <Text variant="numberTiny" color="textTertiary">
      {text}
    </Text>
  );
}

type SlumpGraphCardProps = { session: PlaySession; model: SlotModel };

export function SlumpGraphCard({ session, model }: SlumpGraphCardProps): ReactElement | null {
  const { t } = useTranslation();
  const points = getSlumpPoints(session, model);
  const lastPoint = points.at(-1);
  if (!lastPoint) return null;

  const medalCounts = points.map(({ medals }) => medals);
  const color = getSignColor(lastPoint.medals);
  return (
    <Card className="gap-1 px-4 py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text role="heading" variant="label">
          {t('playSessions.slumpGraph')}
        </Text>
        <Text variant="number" color={color}>
          {t('money.slotAmount', {
            count: Math.abs(lastPoint.medals),
            amount: formatSignedNumber(lastPoint.medals),
          })}
        </Text>
      </View>
      <View className="flex-row gap-1">
        <View className="h-40 items-end justify-between">
          <AxisLabel text={formatSignedNumber(Math.max(...medalCounts))} />
          <AxisLabel text={formatSignedNumber(Math.min(...medalCounts))} />
        </View>
        <View className="flex-1">
          <LineChart
            points={points.map(({ games, medals }) => ({ x: games, y: medals }))}
            referenceY={0}
            height={160}
            color={color}
            isFilled
            accessibilityLabel={t('playSessions.slumpGraph')}
          />
          <View className="flex-row justify-between">
            <AxisLabel text={formatGames(0)} />
            <AxisLabel text={formatGames(lastPoint.games)} />
          </View>
        </View>
      </View>
    </Card>
  );
}
