import { getHighProbability } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Text } from '@/components/ui';
import { useSessionEstimate } from '@/hooks/estimates/use-estimates';
import { useLanguage } from '@/hooks/use-language';
import { describeModelLimit, describeUndecidedCause } from '@/utils/estimates/describe-estimate';
import { findContradiction } from '@/utils/estimates/session-hints';
import { formatPercent } from '@/utils/format-number';
import { ConfirmationBanner } from './ConfirmationBanner';
import { EstimateDetails } from './EstimateDetails';
import type { EstimateCardProps } from './LiveEstimateCard';
import { MissingEstimate } from './MissingEstimate';
import { SettingStrip } from './SettingStrip';
import { VerdictTag } from './VerdictTag';

const CARD_PROPS = { testID: 'estimate-card', className: 'min-h-16 justify-center gap-0.5 px-4 py-2' };

export function CompactEstimateCard({
  session,
  model,
  warning,
  onPress,
  children,
}: EstimateCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const estimate = useSessionEstimate(session, model);
  if (!estimate) {
    const contradiction = findContradiction(model, session);
    return (
      <Card {...CARD_PROPS} onPress={contradiction.length > 0 ? undefined : onPress}>
        <MissingEstimate model={model} contradiction={contradiction} />
      </Card>
    );
  }

  const warningText =
    warning ?? describeUndecidedCause({ model, t, language }, estimate) ?? describeModelLimit(t, model);
  return (
    <Card {...CARD_PROPS} onPress={onPress}>
      <ConfirmationBanner model={model} allowedSettings={estimate.allowedSettings} />
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="caption" color="textTertiary">
          {t('estimate.highProbability')}
        </Text>
        <Text variant="numberMedium">{formatPercent(getHighProbability(estimate.probs))}</Text>
        <View className="min-w-12 flex-1 px-1">
          <SettingStrip probs={estimate.probs} />
        </View>
        <VerdictTag verdict={estimate.verdict} />
      </View>
      <EstimateDetails model={model} estimate={estimate} />
      {children}
      {warningText !== undefined && (
        <Text variant="caption" color="warning">
          {warningText}
        </Text>
      )}
    </Card>
  );
}
