import { getHighProbability } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EstimateBasis } from '@/components/estimates/EstimateBasis';
import { VerdictTag } from '@/components/estimates/VerdictTag';
import { Card, Icon, Text } from '@/components/ui';
import { formatPercent } from '@/utils/format-number';
import type { LiveEstimateProps } from './LiveEstimateCard';

/** Stays above the counters on a screen that is too short for them and LiveEstimateCard. */
export function CompactEstimateCard({
  snapshot,
  estimate,
  warning,
  onPress,
}: LiveEstimateProps): ReactElement {
  const { t } = useTranslation();
  if (!estimate) {
    return (
      <Card onPress={onPress} className="mx-4 mb-1 min-h-16 flex-row items-center gap-3 px-4 py-2">
        <Icon name="keypad" color="warning" />
        <Text variant="label" className="flex-1">
          {t('counter.gamesNeededTitle')}
        </Text>
      </Card>
    );
  }
  return (
    <Card onPress={onPress} className="mx-4 mb-1 min-h-16 justify-center py-1.5 pl-4 pr-2">
      <View className="flex-row items-center gap-2">
        <Text variant="caption" color="textTertiary" className="shrink">
          {t('estimate.highProbability')}
        </Text>
        <Text variant="figureMedium" className="shrink-0">
          {formatPercent(getHighProbability(estimate.probs))}
        </Text>
        <View className="grow items-start">
          <VerdictTag verdict={estimate.verdict} />
        </View>
        <Icon name="chevron-forward" size={16} color="textTertiary" />
      </View>
      <EstimateBasis snapshot={snapshot} estimate={estimate} />
      {warning !== undefined && (
        <Text variant="caption" color="warning">
          {warning}
        </Text>
      )}
    </Card>
  );
}
