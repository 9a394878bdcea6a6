import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { CardPack } from '@/api/generated/client';
import { Icon, Text } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { countOwnedCards, sortByOwnershipAndRarity } from '@/utils/cards/card-collection';
import { CardGrid } from './CardGrid';

const PREVIEW_CARD_COUNT = 3;

type SeriesPreviewProps = { pack: CardPack };

export function SeriesPreview({ pack }: SeriesPreviewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const series = pack.series[useLanguage()];
  const owned = countOwnedCards(pack);
  const total = pack.cards.length;
  return (
    <View className="gap-2">
      <Pressable
        role="button"
        aria-label={t('cards.viewSeries', { series, owned, total })}
        onPress={() => navigation.navigate('CardSeries', { packId: pack.id })}
        className="min-h-11 flex-row items-center gap-1 active:opacity-60"
      >
        <View className="flex-1">
          <Text variant="heading">{t('cards.collection')}</Text>
          <Text variant="caption" color="textTertiary">
            {series}
          </Text>
        </View>
        <Text variant="numberSmall" color="onPrimaryContainer">
          {owned} / {total}
        </Text>
        <Icon name="chevron-forward" size={16} color="onPrimaryContainer" />
      </Pressable>
      <CardGrid cards={sortByOwnershipAndRarity(pack.cards).slice(0, PREVIEW_CARD_COUNT)} />
    </View>
  );
}
