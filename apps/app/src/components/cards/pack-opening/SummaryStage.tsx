import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DrawnCard } from '@/api/generated/client';
import { CardGrid } from '@/components/cards/CardGrid';
import { CardShowcase } from '@/components/cards/CardShowcase';
import { Button, ScreenFooter, ScreenScrollView, Text } from '@/components/ui';

type SummaryStageProps = {
  /** The rarest card comes last. */
  cards: DrawnCard[];
  showcaseWidth: number;
  onNextPack: (() => void) | undefined;
  onClose: () => void;
};

export function SummaryStage({ cards, showcaseWidth, onNextPack, onClose }: SummaryStageProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ScreenScrollView contentContainerClassName="grow justify-evenly gap-2 px-4 pb-2">
        <Text role="heading" variant="headline" className="text-center">
          {t('cards.resultTitle')}
        </Text>
        <CardShowcase card={cards[cards.length - 1]} width={showcaseWidth} hasShine />
        <CardGrid cards={cards} />
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          variant={onNextPack ? 'secondary' : 'primary'}
          label={t('cards.done')}
          onPress={onClose}
          className="flex-1"
        />
        {onNextPack && <Button label={t('cards.nextPack')} onPress={onNextPack} className="flex-1" />}
      </ScreenFooter>
    </>
  );
}
