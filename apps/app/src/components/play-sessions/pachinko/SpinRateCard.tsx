import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, Tag, Text } from '@/components/ui';
import { useCatalogBorder } from '@/hooks/play-sessions/use-border';
import { useMedalFormat } from '@/hooks/play-sessions/use-session-labels';
import { NO_VALUE } from '@/utils/format-number';
import type { PlaySession } from '@/utils/play-sessions/play-session';
import {
  calculateSpinRate,
  compareWithBorder,
  countPendingBalls,
  getCashBorder,
  type SpinRate,
} from '@/utils/play-sessions/spin-rate';

const COMPARISON_STYLES = {
  above: { tone: 'success', icon: 'arrow-up' },
  below: { tone: 'error', icon: 'arrow-down' },
  undecided: { tone: 'warning' },
} as const;

/** The share of the bar that stays empty at each end. */
const BAR_MARGIN = 0.15;

function RangeBar({ spinRate, border }: { spinRate: SpinRate; border: number | undefined }): ReactElement {
  const { rate, lowerBound, upperBound } = spinRate;
  const minimum = Math.min(lowerBound, border ?? rate);
  const span = Math.max(upperBound, border ?? rate) - minimum;
  const getPercent = (value: number): number =>
    100 * (BAR_MARGIN + ((1 - 2 * BAR_MARGIN) * (value - minimum)) / span);
  return (
    <>
      <View
        className="absolute h-3 rounded-full bg-secondary/60"
        style={{ left: `${getPercent(lowerBound)}%`, right: `${100 - getPercent(upperBound)}%` }}
      />
      {border !== undefined && (
        <View className="absolute -ml-px h-7 w-0.5 bg-warning" style={{ left: `${getPercent(border)}%` }} />
      )}
      <View
        className="absolute -ml-2 h-4 w-4 rounded-full bg-onSecondaryContainer"
        style={{ left: `${getPercent(rate)}%` }}
      />
    </>
  );
}

type SpinRateCardProps = { session: PlaySession; onPress?: () => void };

export function SpinRateCard({ session, onPress }: SpinRateCardProps): ReactElement {
  const { t } = useTranslation();
  const formatBalls = useMedalFormat('pachinko');
  const catalogBorder = useCatalogBorder(session);
  const border = session.borderSpinRate ?? catalogBorder;
  const spinRate = calculateSpinRate(session);
  const maxBorder = session.borderSpinRate ?? (catalogBorder && getCashBorder(catalogBorder, session));
  const comparison =
    spinRate && border !== undefined ? compareWithBorder(spinRate, border, maxBorder) : undefined;
  const pendingBalls = session.status === 'active' ? countPendingBalls(session) : 0;

  function getBorderLabel(): string {
    if (border === undefined) return t('pachinko.noBorder');
    return t(session.borderSpinRate ? 'pachinko.typedBorder' : 'pachinko.catalogBorder', {
      border: border.toFixed(1),
    });
  }

  return (
    <Card
      testID="spin-rate-card"
      accessibilityHint={t('pachinko.border')}
      onPress={onPress}
      className="gap-1 px-4 py-3"
    >
      <View className="min-h-6 flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="caption" color="textTertiary">
          {t('pachinko.spinRate')}
        </Text>
        {comparison && <Tag {...COMPARISON_STYLES[comparison]} label={t(`pachinko.${comparison}`)} />}
      </View>
      <View className="flex-row items-baseline gap-2">
        <Text variant="numberExtraLarge">{spinRate?.rate.toFixed(1) ?? NO_VALUE}</Text>
        <Text variant="labelSmall" color="textSecondary">
          {t('pachinko.rateUnit')}
        </Text>
      </View>
      <View className="h-7 justify-center">
        <View className="h-1.5 rounded-full bg-border" />
        {spinRate && <RangeBar spinRate={spinRate} border={border} />}
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="caption" color="textTertiary">
          {spinRate
            ? t('pachinko.range', {
                min: spinRate.lowerBound.toFixed(1),
                max: spinRate.upperBound.toFixed(1),
              })
            : t('pachinko.noRate')}
        </Text>
        <View className="shrink flex-row items-center gap-1">
          <Text variant="caption" color="warning" className="shrink">
            {getBorderLabel()}
          </Text>
          {onPress && <Icon name="chevron-forward" size={14} color="warning" />}
        </View>
      </View>
      {pendingBalls > 0 && (
        <Text variant="caption" color="info">
          {t('pachinko.pendingBalls', { amount: formatBalls(pendingBalls) })}
        </Text>
      )}
    </Card>
  );
}
