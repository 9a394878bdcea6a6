import { HallScreen } from '@/screens/halls/HallScreen';
import { SuggestHallScreen } from '@/screens/halls/SuggestHallScreen';
import { SuggestModelsScreen } from '@/screens/halls/SuggestModelsScreen';

export const hallRoutes = {
  Hall: { screen: HallScreen, linking: 'halls/:hallId' },
  SuggestHall: { screen: SuggestHallScreen, linking: 'suggest-hall' },
  SuggestModels: { screen: SuggestModelsScreen, linking: 'halls/:hallId/suggest-models' },
};
