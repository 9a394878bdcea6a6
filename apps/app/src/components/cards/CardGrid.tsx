import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { Tag } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { formatCardNumber, type CollectibleCard } from '@/utils/cards/card-collection';
import { joinDetails } from '@/utils/join-details';
import { CardFace } from './CardFace';

const COLUMN_COUNT = 3;
const GAP = 10;
const GUTTER = 16;

type CardGridProps = { cards: (CollectibleCard & { ownedCount?: number; isNew?: boolean })[] };

/** Fills the screen's width between the gutters. Each card opens its detail. */
export function CardGrid({ cards }: CardGridProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const cardWidth = Math.floor((width - 2 * GUTTER - (COLUMN_COUNT - 1) * GAP) / COLUMN_COUNT);

  return (
    <View className="flex-row flex-wrap" style={{ gap: GAP }}>
      {cards.map(({ ownedCount = 1, isNew = false, ...card }, index) => {
        const badge = joinDetails(isNew && t('cards.new'), ownedCount > 1 && `×${ownedCount}`);
        const name = ownedCount === 0 ? t('cards.missing') : card.name[language];
        return (
          <Pressable
            key={`${card.id}-${index}`}
            role="button"
            aria-label={joinDetails(formatCardNumber(card), name, t(`cards.rarity${card.rarity}`), badge)}
            onPress={() => navigation.navigate('CardDetail', { cardId: card.id })}
            className="active:opacity-70"
          >
            <CardFace card={card} width={cardWidth} isMissing={ownedCount === 0} />
            {badge !== '' && (
              <View className="absolute right-1 top-1">
                <Tag label={badge} tone={isNew ? 'primary' : 'neutral'} />
              </View>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}
