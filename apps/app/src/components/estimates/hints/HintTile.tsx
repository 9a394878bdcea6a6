import type { HintOption, SlotModel } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HintSwatch } from '@/components/models/HintSwatch';
import { Card, IconButton, Text } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { useLanguage } from '@/hooks/use-language';
import { getHintMeaning, getHintOptionName } from '@/i18n/catalog-labels';
import { joinDetails } from '@/utils/join-details';

/** Keyed by the part of an option's id before the first hyphen. */
const COLOR_TONES = new Map<string, Tone>([
  ['white', 'neutral'],
  ['blue', 'info'],
  ['yellow', 'warning'],
  ['green', 'success'],
  ['red', 'error'],
]);

type HintTileProps = {
  model: SlotModel;
  option: HintOption;
  count: number;
  /** Names the hints that this one contradicts. */
  contradictionText?: string;
  isDisabled: boolean;
  onTally: (delta: 1 | -1) => void;
};

export function HintTile({
  model,
  option,
  count,
  contradictionText,
  isDisabled,
  onTally,
}: HintTileProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const name = getHintOptionName(option, language);
  const meaning = getHintMeaning(model, option, language);
  const seenTone =
    COLOR_TONES.get(option.id.split('-')[0]) ?? (option.allowedSettings ? 'warning' : 'secondary');
  const tone = contradictionText === undefined ? seenTone : 'error';
  return (
    <View className="w-1/2 p-1">
      <Card
        tone={count > 0 ? tone : undefined}
        aria-label={joinDetails(`${name} ${count}`, meaning, contradictionText)}
        accessibilityHint={t('hints.tileHint')}
        disabled={isDisabled}
        onPress={() => onTally(1)}
        className="min-h-[76px] grow justify-between gap-1 px-3 py-2"
      >
        <View className="flex-row items-center gap-1.5">
          <HintSwatch option={option} />
          <Text variant="labelSmall" className="flex-1">
            {name}
          </Text>
          <Text variant="numberMedium" color={count > 0 ? 'textPrimary' : 'textTertiary'}>
            {count}
          </Text>
        </View>
        <View className="pr-6">
          <Text variant="caption" color="textSecondary">
            {meaning}
          </Text>
          {contradictionText !== undefined && (
            <Text variant="caption" color="error">
              {contradictionText}
            </Text>
          )}
        </View>
      </Card>
      {count > 0 && !isDisabled && (
        <IconButton
          icon="remove-circle-outline"
          color="textTertiary"
          label={t('hints.subtract', { name })}
          isRepeatable
          onPress={() => onTally(-1)}
          className="absolute bottom-0 right-0.5"
        />
      )}
    </View>
  );
}
