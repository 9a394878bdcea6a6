import { getHighProbability, type SettingEstimate, type SlotModel } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EstimateBasis } from '@/components/estimates/EstimateBasis';
import { SettingColumns } from '@/components/estimates/SettingColumns';
import { VerdictTag } from '@/components/estimates/VerdictTag';
import { Card, Icon, IconBadge, Text } from '@/components/ui';
import type { LabelledSnapshot } from '@/utils/play-sessions/play-session';

export type LiveEstimateProps = {
  snapshot: LabelledSnapshot;
  estimate: SettingEstimate | undefined;
  warning: string | undefined;
  onPress: () => void;
};

type LiveEstimateCardProps = LiveEstimateProps & { model: SlotModel };

/** Both states have the same minimum height, so the counters below do not move under the thumb. */
export function LiveEstimateCard({
  model,
  snapshot,
  estimate,
  warning,
  onPress,
}: LiveEstimateCardProps): ReactElement {
  const { t } = useTranslation();
  if (!estimate) {
    return (
      <Card onPress={onPress} className="min-h-[148px] flex-row items-center gap-4 p-4">
        <IconBadge icon="keypad" tone="warning" />
        <View className="flex-1 gap-1">
          <Text variant="label">{t('counter.gamesNeededTitle')}</Text>
          <Text variant="bodySmall" color="textTertiary">
            {t('counter.gamesNeededBody')}
          </Text>
        </View>
      </Card>
    );
  }
  return (
    <Card onPress={onPress} className="min-h-[148px] justify-between px-4 py-3">
      <View className="flex-row items-end gap-3 pb-1">
        <View className="min-w-20 items-start">
          <Text variant="caption" color="textTertiary">
            {t('estimate.highProbability')}
          </Text>
          <Text variant="figureExtraLarge">
            {Math.round(getHighProbability(estimate.probs) * 100)}
            <Text variant="figureExtraLarge" style={{ fontSize: 17 }}>
              %
            </Text>
          </Text>
          <VerdictTag verdict={estimate.verdict} />
        </View>
        <SettingColumns model={model} probs={estimate.probs} />
      </View>
      <EstimateBasis snapshot={snapshot} estimate={estimate} />
      <View className="-mr-2 flex-row items-end gap-1">
        <Text variant="caption" color={warning ? 'warning' : 'textTertiary'} className="flex-1">
          {warning ?? t('estimate.disclaimer')}
        </Text>
        <Icon name="chevron-forward" size={16} color="textTertiary" />
      </View>
    </Card>
  );
}
