import type { LastDigitStatistics } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, DivergingBar, Tag, Text } from '@/components/ui';
import { useHallAnalysisLabels } from '@/hooks/hall-analysis/use-hall-analysis-labels';
import { formatPayoutRate } from '@/utils/format-number';
import { joinDetails } from '@/utils/join-details';

const BREAK_EVEN_RATE = 100;

/** The smallest distance from BREAK_EVEN_RATE, in percentage points, that can fill a bar. */
const MIN_FULL_SCALE = 10;

type LastDigitsCardProps = { lastDigits: LastDigitStatistics[]; hasDiffs: boolean };

export function LastDigitsCard({ lastDigits, hasDiffs }: LastDigitsCardProps): ReactElement {
  const { t } = useTranslation();
  const { describeTotals } = useHallAnalysisLabels();
  const strongDigits = lastDigits.filter(({ isAboveChance }) => isAboveChance);
  const rateDeviations = lastDigits.map(
    ({ payoutRate }) => (payoutRate ?? BREAK_EVEN_RATE) - BREAK_EVEN_RATE,
  );
  const fullScale = Math.max(MIN_FULL_SCALE, ...rateDeviations.map(Math.abs));

  function renderDigit(lastDigit: LastDigitStatistics): ReactElement {
    const { digit, payoutRate, winCount, unitCount, isAboveChance } = lastDigit;
    const color = isAboveChance ? 'success' : 'textSecondary';
    return (
      <View
        key={digit}
        accessible
        aria-label={joinDetails(t('hallAnalysis.lastDigit', { digit }), describeTotals(lastDigit))}
        className="flex-row items-center gap-2"
      >
        <Text variant="number" color={color}>
          {digit}
        </Text>
        <View className="flex-1">
          <DivergingBar value={rateDeviations[digit]} fullScale={fullScale} isMuted={!isAboveChance} />
        </View>
        <Text variant="numberSmall" color={color} className="min-w-12 text-right">
          {formatPayoutRate(payoutRate)}
        </Text>
        <Text variant="numberTiny" color="textTertiary" className="min-w-11 text-right">
          {winCount ?? 0}/{unitCount}
        </Text>
      </View>
    );
  }

  return (
    <Card className="gap-2 p-4">
      <View className="flex-row flex-wrap items-center gap-2">
        <Text role="heading" variant="label" className="grow">
          {t('hallAnalysis.lastDigits')}
        </Text>
        {strongDigits.map(({ digit }) => (
          <Tag key={digit} tone="success" icon="star" label={t('hallAnalysis.lastDigit', { digit })} />
        ))}
      </View>
      {strongDigits.length === 0 && (
        <Text variant="bodySmall" color="textSecondary">
          {t('hallAnalysis.noLastDigit')}
        </Text>
      )}
      {hasDiffs && (
        <View className="gap-1">
          <Text aria-hidden variant="caption" color="textTertiary" className="text-right">
            {joinDetails(t('hallAnalysis.payoutRate'), t('hallAnalysis.wins'))}
          </Text>
          {lastDigits.map(renderDigit)}
        </View>
      )}
    </Card>
  );
}
