import { getHighProbability, type SlotModel } from '@rokuscope/shared';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import {
  describeModelLimit,
  describeUndecidedCause,
  summarizeVerdict,
} from '@/utils/estimates/describe-estimate';
import type { DisplayedEstimate } from '@/utils/estimates/displayed-estimate';
import { formatPercentDigits } from '@/utils/format-number';
import { ConfirmationBanner } from './ConfirmationBanner';
import { EstimateDetails } from './EstimateDetails';
import { SettingColumns } from './SettingColumns';
import { VerdictTag } from './VerdictTag';

type EstimateSummaryProps = {
  model: SlotModel;
  estimate: DisplayedEstimate;
  warning?: string;
  children?: ReactNode;
};

/** The content of LiveEstimateCard. */
export function EstimateSummary({ model, estimate, warning, children }: EstimateSummaryProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const warningText = warning ?? describeUndecidedCause({ model, t, language }, estimate);
  const modelLimit = describeModelLimit(t, model);
  return (
    <>
      <ConfirmationBanner model={model} allowedSettings={estimate.allowedSettings} />
      <View className="flex-row items-end gap-2">
        <View className="w-[46%] items-start">
          <Text variant="caption" color="textTertiary">
            {t('estimate.highProbability')}
          </Text>
          <Text variant="numberExtraLarge">
            {formatPercentDigits(getHighProbability(estimate.probs))}
            <Text variant="numberExtraLarge" style={{ fontSize: 17 }}>
              %
            </Text>
          </Text>
          <VerdictTag verdict={estimate.verdict} />
        </View>
        <SettingColumns model={model} probs={estimate.probs} />
      </View>
      <View className="gap-0.5 pt-0.5">
        <EstimateDetails model={model} estimate={estimate} />
        {children}
        <Text variant="caption" color={warningText ? 'warning' : 'textSecondary'}>
          {warningText ?? summarizeVerdict(t, model, estimate)}
        </Text>
        {modelLimit !== undefined && (
          <Text variant="caption" color="info">
            {modelLimit}
          </Text>
        )}
      </View>
    </>
  );
}
