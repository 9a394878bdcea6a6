import { getHighProbability, type SlotModel } from '@rokuscope/shared';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, Stat, Tag, Text } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import {
  describeBasis,
  describeModelLimit,
  describeUndecidedCause,
  isBelowBreakEven,
  summarizeVerdict,
} from '@/utils/estimates/describe-estimate';
import type { DisplayedEstimate } from '@/utils/estimates/displayed-estimate';
import { formatPayoutRate, formatPercent } from '@/utils/format-number';
import { ConfirmationBanner } from './ConfirmationBanner';
import { VERDICT_STYLES } from './VerdictTag';

type VerdictCardProps = { model: SlotModel; estimate: DisplayedEstimate; children?: ReactNode };

export function VerdictCard({ model, estimate, children }: VerdictCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { verdict, probs, expectedPayoutRate, evidenceStrength, snapshot } = estimate;
  const { tone, icon } = VERDICT_STYLES[verdict];
  const undecidedCause = describeUndecidedCause({ model, t, language }, estimate);
  const modelLimit = describeModelLimit(t, model);
  return (
    <Card tone={tone} className="gap-2 p-4">
      <ConfirmationBanner model={model} allowedSettings={estimate.allowedSettings} />
      <View className="flex-row items-center gap-2">
        <Icon name={icon} size={28} color={tone} />
        <Text role="heading" variant="title" color={tone} className="flex-1">
          {t(`estimate.${verdict}`)}
        </Text>
      </View>
      {undecidedCause !== undefined && (
        <Text role="alert" variant="label">
          {undecidedCause}
        </Text>
      )}
      <Text color="textSecondary">{summarizeVerdict(t, model, estimate)}</Text>
      {modelLimit !== undefined && <Text color="info">{modelLimit}</Text>}
      {children}
      <View className="flex-row flex-wrap gap-x-6 gap-y-1">
        <Stat
          variant="numberMedium"
          label={t('estimate.highProbability')}
          value={formatPercent(getHighProbability(probs))}
        />
        <Stat
          variant="numberMedium"
          label={t('estimate.expectedPayoutRate')}
          value={formatPayoutRate(expectedPayoutRate)}
          accessory={
            isBelowBreakEven(expectedPayoutRate) && (
              <Tag tone="warning" label={t('estimate.belowBreakEven')} />
            )
          }
        />
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        <Tag label={t(`estimate.${evidenceStrength}Evidence`)} />
        <Tag label={t('estimate.basis', { basis: describeBasis(t, model, snapshot) })} />
        {estimate.isAdjusted && <Tag tone="secondary" icon="sparkles" label={t('estimate.adjusted')} />}
      </View>
    </Card>
  );
}
