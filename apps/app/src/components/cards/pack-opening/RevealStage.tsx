import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import type { DrawnCard } from '@/api/generated/client';
import { Button, ScreenFooter, Tag, Text } from '@/components/ui';
import { RARITY_STYLES } from '@/constants/cards';
import { useCardFlip } from '@/hooks/cards/use-card-flip';
import { useLanguage } from '@/hooks/use-language';
import { joinDetails } from '@/utils/join-details';
import { FlippingCard } from './FlippingCard';

type RevealStageProps = { card: DrawnCard; cardWidth: number; isLast: boolean; onNext: () => void };

/** Reveals one card. The parent must change `key` for the next card, because the flip runs once per mount. */
export function RevealStage({ card, cardWidth, isLast, onNext }: RevealStageProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isFaceUp = useCardFlip(card.rarity);
  const rarityLabel = t(`cards.rarity${card.rarity}`);
  const announcement = joinDetails(card.name[language], rarityLabel);

  useEffect(() => {
    if (isFaceUp) AccessibilityInfo.announceForAccessibility(announcement);
  }, [isFaceUp, announcement]);

  return (
    <>
      <Pressable
        accessible={false}
        disabled={!isFaceUp}
        onPress={() => onNext()}
        className="flex-1 items-center justify-center"
      >
        <FlippingCard card={card} width={cardWidth} isFaceUp={isFaceUp} />
      </Pressable>
      <View className="min-h-24 items-center gap-2 px-6">
        {isFaceUp && (
          <>
            <View className="flex-row gap-2">
              <Tag tone={RARITY_STYLES[card.rarity].tone} icon="sparkles" label={rarityLabel} />
              <Tag
                tone={card.isNew ? 'primary' : 'neutral'}
                label={t(card.isNew ? 'cards.new' : 'cards.duplicate')}
              />
            </View>
            <Text color="textSecondary" className="text-center">
              {card.description[language]}
            </Text>
          </>
        )}
      </View>
      <ScreenFooter>
        <Button
          label={t(isLast ? 'cards.showResult' : 'cards.nextCard')}
          onPress={onNext}
          isDisabled={!isFaceUp}
          className="flex-1"
        />
      </ScreenFooter>
    </>
  );
}
