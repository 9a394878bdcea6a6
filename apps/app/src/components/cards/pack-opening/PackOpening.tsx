import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button, IconButton, Text } from '@/components/ui';
import { usePackOpening } from '@/hooks/cards/use-pack-opening';
import { RevealStage } from './RevealStage';
import { SealedStage } from './SealedStage';
import { SummaryStage } from './SummaryStage';

type PackOpeningProps = {
  ownedPackId: string;
  seriesName: string | undefined;
  onNextPack: (() => void) | undefined;
  onClose: () => void;
};

export function PackOpening({
  ownedPackId,
  seriesName,
  onNextPack,
  onClose,
}: PackOpeningProps): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const { stage, cards, isPending, error, requestCards, showSummary } = usePackOpening(ownedPackId);
  const [cardIndex, setCardIndex] = useState(0);
  const isLastCard = cardIndex === cards.length - 1;
  const cardWidth = Math.round(Math.min(width * 0.76, height * 0.36));

  return (
    <>
      <View className="z-10 min-h-14 flex-row items-center justify-between px-2">
        {stage === 'revealing' && (
          <Text variant="number" color="textSecondary" className="absolute inset-x-0 text-center">
            {cardIndex + 1} / {cards.length}
          </Text>
        )}
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        {(stage === 'tearing' || stage === 'revealing') && (
          <Button variant="plain" size="small" label={t('cards.skip')} onPress={showSummary} />
        )}
      </View>
      {(stage === 'sealed' || stage === 'tearing') && (
        <SealedStage
          seriesName={seriesName}
          packWidth={Math.round(cardWidth * 0.8)}
          isTearing={stage === 'tearing'}
          isPending={isPending}
          error={error}
          onOpen={requestCards}
        />
      )}
      {stage === 'revealing' && (
        <RevealStage
          key={cardIndex}
          card={cards[cardIndex]}
          cardWidth={cardWidth}
          isLast={isLastCard}
          onNext={isLastCard ? showSummary : () => setCardIndex(cardIndex + 1)}
        />
      )}
      {stage === 'summary' && (
        <SummaryStage
          cards={cards}
          showcaseWidth={cardWidth * 0.8}
          onNextPack={onNextPack}
          onClose={onClose}
        />
      )}
    </>
  );
}
