import { getSettingLabel, type SlotModel } from '@rokuscope/shared';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, type TextVariant } from '@/components/ui';
import type { SettingColumn } from '@/utils/models/setting-table';
import { SETTING_BADGE_SIZE, SettingBadge } from './SettingBadge';

type SettingTableProps = { model: SlotModel; columns: SettingColumn[]; valueVariant: TextVariant };

export function SettingTable({ model, columns, valueVariant }: SettingTableProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="-mx-2">
      <View className="flex-row items-end px-2 pb-1.5">
        <View style={{ width: SETTING_BADGE_SIZE }} />
        {columns.map(({ label, isEstimate }) => (
          <Text key={label} variant="caption" color="textTertiary" className="flex-1 pl-2 text-right">
            {isEstimate ? `${label}*` : label}
          </Text>
        ))}
      </View>
      {model.settings.map((setting, settingIndex) => (
        <View
          key={setting}
          accessible
          aria-label={[
            t('catalog.settingList', { settings: getSettingLabel(model, setting) }),
            ...columns.map(({ label, values }) => `${label} ${values[settingIndex]}`),
          ].join(', ')}
          className={clsx(
            'flex-row items-center rounded-lg px-2 py-1.5',
            settingIndex % 2 === 0 && 'bg-surfaceRaised',
          )}
        >
          <SettingBadge model={model} setting={setting} />
          {columns.map(({ label, values }) => (
            <Text key={label} variant={valueVariant} className="flex-1 text-right">
              {values[settingIndex]}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}
