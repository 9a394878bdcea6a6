import { CardDetailScreen } from '@/screens/cards/CardDetailScreen';
import { CardSeriesScreen } from '@/screens/cards/CardSeriesScreen';
import { PackOpeningScreen } from '@/screens/cards/PackOpeningScreen';

export const cardRoutes = {
  CardSeries: { screen: CardSeriesScreen, linking: 'series/:packId' },
  CardDetail: { screen: CardDetailScreen, linking: 'cards/:cardId' },
  PackOpening: {
    screen: PackOpeningScreen,
    linking: 'packs/:ownedPackId',
    options: { animation: 'fade' } as const,
  },
};
