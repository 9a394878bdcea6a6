import { getSettingLabel, type HintOption, type SlotModel } from '@rokuscope/shared';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { getHintMeaning, getHintOptionName } from '@/i18n/catalog-labels';
import { formatHintRate } from '@/utils/models/format-hint-rate';
import { HintSwatch } from './HintSwatch';

type HintOptionRowProps = { model: SlotModel; option: HintOption; isShaded: boolean };

export function HintOptionRow({ model, option, isShaded }: HintOptionRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const name = getHintOptionName(option, language);
  const meaning = getHintMeaning(model, option, language);
  const isConfirmation = option.meaning === 'confirms';
  const rates = option.probabilities?.map(formatHintRate) ?? [];
  const rateLabels = rates.map((rate, settingIndex) => {
    const settings = getSettingLabel(model, model.settings[settingIndex]);
    return `${t('catalog.settingList', { settings })} ${rate}%`;
  });
  return (
    <View
      accessible
      aria-label={[name, meaning, ...rateLabels].filter(Boolean).join(', ')}
      className={clsx('gap-1 rounded-lg px-2 py-2', isShaded && 'bg-surfaceRaised')}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="max-w-full flex-row items-center gap-2">
          <HintSwatch option={option} />
          <Text variant="bodySmall" className="shrink">
            {name}
          </Text>
        </View>
        {meaning !== undefined && (
          <Text
            variant={isConfirmation ? 'labelTiny' : 'caption'}
            color={isConfirmation ? 'onPrimaryContainer' : 'textTertiary'}
          >
            {meaning}
          </Text>
        )}
      </View>
      {rates.length > 0 && (
        <View className="flex-row">
          {rates.map((rate, settingIndex) => (
            <Text
              key={model.settings[settingIndex]}
              variant="numberTiny"
              color={rate === '0' ? 'textTertiary' : 'textSecondary'}
              maxFontSizeMultiplier={1.3}
              className="flex-1 text-right"
            >
              {rate}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
}
