import type { SlotModel } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { summarizeVerdict } from '@/utils/estimates/describe-estimate';
import type { DisplayedEstimate } from '@/utils/estimates/displayed-estimate';

type VerdictNoteProps = { model: SlotModel; estimate: DisplayedEstimate };

/** The sentence and disclaimer for which CompactEstimateCard has no room. */
export function VerdictNote({ model, estimate }: VerdictNoteProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="px-1">
      <Text variant="caption" color="textSecondary">
        {summarizeVerdict(t, model, estimate)}
      </Text>
      <Text variant="caption" color="textTertiary">
        {t('estimate.disclaimer')}
      </Text>
    </View>
  );
}
