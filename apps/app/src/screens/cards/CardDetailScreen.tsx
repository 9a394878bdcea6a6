import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { CardShowcase } from '@/components/cards/CardShowcase';
import { CollectionPlaceholder } from '@/components/cards/CollectionPlaceholder';
import { ImageExportFooter } from '@/components/sharing/ImageExportFooter';
import { Card, Screen, ScreenHeader, ScreenScrollView, Stat, Text } from '@/components/ui';
import { useCardCollection } from '@/hooks/cards/use-card-collection';
import { useLanguage } from '@/hooks/use-language';
import { formatCardNumber, getDrawProbability } from '@/utils/cards/card-collection';
import { formatDate } from '@/utils/format-date';
import { formatNumber, formatPercent, NO_VALUE } from '@/utils/format-number';
import { joinDetails } from '@/utils/join-details';

const EXPORTED_CARD_WIDTH = 310;

export function CardDetailScreen({ route }: StaticScreenProps<{ cardId: string }>): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const language = useLanguage();
  const query = useCardCollection();
  const packs = query.data?.packs ?? [];
  const card = packs.flatMap(({ cards }) => cards).find(({ id }) => id === route.params.cardId);
  const pack = packs.find(({ id }) => id === card?.packId);
  if (!card || !pack) return <CollectionPlaceholder query={query} />;

  const isOwned = card.ownedCount > 0;
  const title = isOwned ? card.name[language] : t('cards.missing');
  const subtitle = joinDetails(pack.series[language], formatCardNumber(card));
  return (
    <Screen hasGlow>
      <ScreenHeader title={title} subtitle={subtitle} />
      <ScreenScrollView contentContainerClassName="grow justify-evenly gap-3 px-4 pb-2">
        <CardShowcase
          card={card}
          width={Math.min(width * 0.8, height * 0.35)}
          isMissing={!isOwned}
          hasShine={isOwned}
        />
        <Text color="textSecondary" className="text-center">
          {isOwned ? card.description[language] : t('cards.missingBody')}
        </Text>
        <Card className="flex-row flex-wrap justify-between gap-3 p-4">
          <Stat label={t('cards.copies')} value={formatNumber(card.ownedCount)} />
          <Stat
            label={t('cards.obtainedAt')}
            value={card.obtainedAt ? formatDate(card.obtainedAt, language) : NO_VALUE}
          />
          <Stat label={t('cards.odds')} value={formatPercent(getDrawProbability(pack, card), 1)} />
        </Card>
      </ScreenScrollView>
      {isOwned && (
        <ImageExportFooter title={title}>
          <CardShowcase card={card} width={EXPORTED_CARD_WIDTH} />
          <Text variant="labelSmall" color="textSecondary" className="text-center">
            {subtitle}
          </Text>
        </ImageExportFooter>
      )}
    </Screen>
  );
}
