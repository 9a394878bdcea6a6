import { EstimateResultScreen } from '@/screens/estimate/EstimateResultScreen';
import { PlaySessionEditScreen } from '@/screens/estimate/PlaySessionEditScreen';
import { PlaySessionScreen } from '@/screens/estimate/PlaySessionScreen';
import { PlaySessionSetupScreen } from '@/screens/estimate/PlaySessionSetupScreen';

export const estimateRoutes = {
  PlaySessionSetup: { screen: PlaySessionSetupScreen, linking: 'sessions/new' },
  PlaySession: {
    screen: PlaySessionScreen,
    linking: 'sessions/:sessionId',
    // From iOS 26, a thumb that slides on a counter would start the back gesture.
    options: { fullScreenGestureEnabled: false },
  },
  PlaySessionEdit: { screen: PlaySessionEditScreen, linking: 'sessions/:sessionId/edit' },
  EstimateResult: { screen: EstimateResultScreen, linking: 'estimates/:estimateId' },
};
