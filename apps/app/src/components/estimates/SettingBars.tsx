import { getSettingLabel, SETTINGS, type SlotModel } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar, Text } from '@/components/ui';
import { SETTING_COLORS } from '@/constants/theme';
import { formatPercent, NO_VALUE } from '@/utils/format-number';

/** The minimum probability of a full bar, so that six similar probabilities do not all fill their bars. */
const MIN_FULL_SCALE = 0.4;

type SettingBarsProps = { model: SlotModel; probs: number[] };

export function SettingBars({ model, probs }: SettingBarsProps): ReactElement {
  const { t } = useTranslation();
  const fullScale = Math.max(MIN_FULL_SCALE, ...probs);
  return (
    <View role="list" className="gap-2">
      {SETTINGS.map((setting, index) => (
        <View key={setting} accessible role="listitem" className="flex-row items-center gap-3">
          <Text
            variant="labelSmall"
            color={probs[index] > 0 ? 'textSecondary' : 'textTertiary'}
            style={{ fontVariant: ['tabular-nums'] }}
          >
            {t('estimate.setting', { setting: getSettingLabel(model, setting) })}
          </Text>
          <View className="flex-1">
            <ProgressBar progress={probs[index] / fullScale} color={SETTING_COLORS[index]} />
          </View>
          <Text variant="numberSmall" className="min-w-14 text-right">
            {model.settings.includes(setting) ? formatPercent(probs[index], 1) : NO_VALUE}
          </Text>
        </View>
      ))}
    </View>
  );
}
