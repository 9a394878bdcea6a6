import { getSettingLabel, SETTINGS, type SlotModel } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { COLORS, SETTING_COLORS } from '@/constants/theme';
import { formatPercent, formatPercentDigits, NO_VALUE } from '@/utils/format-number';

const MIN_COLUMN_HEIGHT = 3;
const MAX_COLUMN_HEIGHT = 48;

type SettingColumnsProps = { model: SlotModel; probs: number[] };

export function SettingColumns({ model, probs }: SettingColumnsProps): ReactElement {
  const { t } = useTranslation();
  const maximum = Math.max(...probs);
  return (
    <View className="flex-1 flex-row items-end gap-1">
      {SETTINGS.map((setting, index) => {
        const label = getSettingLabel(model, setting);
        const isPresent = model.settings.includes(setting);
        const height = Math.max(MIN_COLUMN_HEIGHT, (probs[index] / maximum) * MAX_COLUMN_HEIGHT);
        return (
          <View
            key={setting}
            accessible
            aria-label={`${t('estimate.setting', { setting: label })} ${isPresent ? formatPercent(probs[index]) : NO_VALUE}`}
            className="flex-1 items-center"
          >
            <Text variant="numberTiny" color="textSecondary" allowFontScaling={false}>
              {isPresent ? formatPercentDigits(probs[index]) : NO_VALUE}
            </Text>
            <View
              className="w-full rounded-md"
              style={{ height, backgroundColor: probs[index] > 0 ? SETTING_COLORS[index] : COLORS.border }}
            />
            <Text variant="caption" color="textTertiary">
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
