import {
  getExpectedPayoutRate,
  getHighProbability,
  isCountsOnly,
  MIN_VERDICT_GAMES,
  type SettingEstimate,
  type SlotModel,
} from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, Stat, Tag, Text } from '@/components/ui';
import { useTendencyLabel } from '@/hooks/estimates/use-tendency-label';
import type { Estimate } from '@/stores/estimates/estimates';
import { formatPayoutRate, formatPercent } from '@/utils/format-number';
import { VERDICT_STYLES } from './VerdictTag';

type VerdictCardProps = { model: SlotModel; estimate: Estimate; deviceEstimate: SettingEstimate };

export function VerdictCard({ model, estimate, deviceEstimate }: VerdictCardProps): ReactElement {
  const { t } = useTranslation();
  const { verdict, probs, snapshot } = estimate;
  const { tone, icon } = VERDICT_STYLES[verdict];
  const typical = deviceEstimate.typicalHallEstimate;
  const tendencyLabel = useTendencyLabel(snapshot, snapshot.fittedDayCount);
  return (
    <Card tone={tone} className="gap-1.5 p-4">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Icon name={icon} size={28} color={tone} />
        <Text role="heading" variant="title" color={tone} className="grow">
          {t(`estimate.${verdict}`)}
        </Text>
        <Tag label={isCountsOnly(snapshot) ? t('estimate.countsOnly') : tendencyLabel} />
      </View>
      {verdict === 'undecided' && (
        <Text role="alert" variant="label">
          {t('estimate.tooFewGames')}
        </Text>
      )}
      <Text color="textSecondary">{t(`estimate.${verdict}Summary`, { games: MIN_VERDICT_GAMES })}</Text>
      <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-1">
        <Stat
          variant="figureMedium"
          label={t('estimate.highProbability')}
          value={formatPercent(getHighProbability(probs))}
        />
        {isCountsOnly(snapshot) && (
          <Stat
            variant="figureMedium"
            label={t('estimate.inTypicalHall')}
            value={formatPercent(getHighProbability(typical.probs))}
            accessory={
              <Tag label={t(`estimate.${typical.verdict}`)} tone={VERDICT_STYLES[typical.verdict].tone} />
            }
          />
        )}
        <Stat
          variant="figureMedium"
          label={t('estimate.expectedPayoutRate')}
          value={formatPayoutRate(getExpectedPayoutRate(model, probs))}
        />
      </View>
      {estimate.isAdjusted && (
        <View className="flex-row">
          <Tag tone="secondary" icon="sparkles" label={t('estimate.adjusted')} />
        </View>
      )}
    </Card>
  );
}
