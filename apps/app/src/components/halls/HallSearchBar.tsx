import type { Prefecture } from '@rokuscope/shared';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, SearchField, Text } from '@/components/ui';
import { COLORS, getTranslucentColor } from '@/constants/theme';
import { useLanguage } from '@/hooks/use-language';
import { getPrefectureName } from '@/utils/halls/place-names';

type HallSearchBarProps = {
  text: string;
  prefecture: Prefecture | undefined;
  onChangeText: (text: string) => void;
  onChoosePrefecture: () => void;
};

/** Floats over the top of the map. */
export function HallSearchBar({
  text,
  prefecture,
  onChangeText,
  onChoosePrefecture,
}: HallSearchBarProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const prefectureName = prefecture ? getPrefectureName(prefecture, language) : t('halls.allJapan');
  return (
    <View className="absolute inset-x-0 top-0 px-4 py-2">
      <LinearGradient
        colors={[COLORS.background, getTranslucentColor('background', 0)]}
        style={StyleSheet.absoluteFill}
      />
      <SearchField
        value={text}
        onChangeText={onChangeText}
        placeholder={t('halls.searchPlaceholder')}
        className="border border-border"
        accessory={
          <Pressable
            role="button"
            aria-label={`${t('halls.prefecture')}: ${prefectureName}`}
            onPress={onChoosePrefecture}
            className="min-h-11 flex-row items-center gap-1 border-l border-border px-3 active:opacity-60"
          >
            <Text variant="labelSmall" color={prefecture ? 'onPrimaryContainer' : 'textSecondary'}>
              {prefectureName}
            </Text>
            <Icon name="chevron-down" size={14} color="textTertiary" />
          </Pressable>
        }
      />
    </View>
  );
}
