import type { SlotModel } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconBadge, Text } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { describeConfirmation } from '@/utils/estimates/describe-hints';
import type { Confirmation } from '@/utils/estimates/session-hints';

type MissingEstimateProps = { model: SlotModel; contradiction: Confirmation[] };

/** Lists the hints in `contradiction`. When it is empty, asks for the game count instead. */
export function MissingEstimate({ model, contradiction }: MissingEstimateProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isContradictory = contradiction.length > 0;
  return (
    <View className="flex-row items-center gap-3">
      <IconBadge icon={isContradictory ? 'warning' : 'keypad'} tone="warning" size={36} />
      <View className="flex-1 gap-0.5">
        <Text variant="label">
          {t(isContradictory ? 'hints.contradictionTitle' : 'estimate.gamesNeededTitle')}
        </Text>
        {contradiction.map((confirmation) => (
          <Text key={confirmation.allowedSettings.join()} variant="labelTiny" color="warning">
            {describeConfirmation({ model, t, language }, confirmation)}
          </Text>
        ))}
        <Text variant="caption" color="textTertiary">
          {t(isContradictory ? 'hints.contradictionBody' : 'estimate.gamesNeededBody')}
        </Text>
      </View>
    </View>
  );
}
