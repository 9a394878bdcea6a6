import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { CardGrid } from '@/components/cards/CardGrid';
import { CollectionPlaceholder } from '@/components/cards/CollectionPlaceholder';
import { OddsCard } from '@/components/cards/OddsCard';
import { SeriesSummary } from '@/components/cards/SeriesSummary';
import { Screen, ScreenHeader, ScreenScrollView } from '@/components/ui';
import { useCardCollection } from '@/hooks/cards/use-card-collection';
import { useLanguage } from '@/hooks/use-language';

export function CardSeriesScreen({ route }: StaticScreenProps<{ packId: string }>): ReactElement {
  const language = useLanguage();
  const query = useCardCollection();
  const pack = query.data?.packs.find(({ id }) => id === route.params.packId);
  if (!pack) return <CollectionPlaceholder query={query} />;

  return (
    <Screen hasGlow>
      <ScreenHeader title={pack.series[language]} />
      <ScreenScrollView>
        <SeriesSummary pack={pack} />
        <CardGrid cards={pack.cards} />
        <OddsCard pack={pack} />
      </ScreenScrollView>
    </Screen>
  );
}
