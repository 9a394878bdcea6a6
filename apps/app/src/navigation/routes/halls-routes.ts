import { HallScreen } from '@/screens/halls/HallScreen';
import { MySuggestionsScreen } from '@/screens/halls/MySuggestionsScreen';
import { SuggestHallScreen } from '@/screens/halls/SuggestHallScreen';
import { SuggestModelsScreen } from '@/screens/halls/SuggestModelsScreen';

export const hallRoutes = {
  Hall: { screen: HallScreen, linking: 'halls/:hallId' },
  MySuggestions: { screen: MySuggestionsScreen, linking: 'my-suggestions' },
  SuggestHall: { screen: SuggestHallScreen, linking: 'suggest-hall' },
  SuggestModels: { screen: SuggestModelsScreen, linking: 'halls/:hallId/suggest-models' },
};
