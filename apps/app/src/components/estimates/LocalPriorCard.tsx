import { getSettingLabel, SETTINGS, type SlotModel } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Stat, Text } from '@/components/ui';
import { formatPercent, NO_VALUE } from '@/utils/format-number';

type LocalPriorCardProps = { model: SlotModel; localPrior: number[] };

/** Has no bars and no verdict, so that it does not read as a second estimate. */
export function LocalPriorCard({ model, localPrior }: LocalPriorCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card testID="local-prior" className="gap-2 p-4">
      <View>
        <Text role="heading" variant="labelSmall" color="textSecondary">
          {t('estimate.localPriorTitle')}
        </Text>
        <Text variant="caption" color="textTertiary">
          {t('estimate.localPriorBody')}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-y-1">
        {SETTINGS.map((setting, index) => (
          <Stat
            key={setting}
            variant="numberSmall"
            color="textSecondary"
            label={t('estimate.setting', { setting: getSettingLabel(model, setting) })}
            value={model.settings.includes(setting) ? formatPercent(localPrior[index], 1) : NO_VALUE}
            className="w-[33%]"
          />
        ))}
      </View>
    </Card>
  );
}
