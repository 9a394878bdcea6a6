import { getDistributionBasis, type SlotModel } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui';
import { describeBasis, describePayoutRate } from '@/utils/estimates/describe-estimate';
import type { DisplayedEstimate } from '@/utils/estimates/displayed-estimate';
import { joinDetails } from '@/utils/join-details';

type EstimateDetailsProps = { model: SlotModel; estimate: DisplayedEstimate };

/** The line beside a verdict: payout rate, evidence strength, and any basis other than the model's default. */
export function EstimateDetails({ model, estimate }: EstimateDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { expectedPayoutRate, evidenceStrength, snapshot, isAdjusted } = estimate;
  return (
    <Text variant="caption" color="textPrimary">
      {joinDetails(
        describePayoutRate(t, expectedPayoutRate),
        t(`estimate.${evidenceStrength}Evidence`),
        getDistributionBasis(model, snapshot) !== 'default' &&
          t('estimate.basis', { basis: describeBasis(t, model, snapshot) }),
        isAdjusted && t('estimate.adjusted'),
      )}
    </Text>
  );
}
