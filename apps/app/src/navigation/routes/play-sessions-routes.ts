import { EstimateResultScreen } from '@/screens/estimates/EstimateResultScreen';
import { PlaySessionEditScreen } from '@/screens/play-sessions/PlaySessionEditScreen';
import { PlaySessionScreen } from '@/screens/play-sessions/PlaySessionScreen';
import { PlaySessionSetupScreen } from '@/screens/play-sessions/PlaySessionSetupScreen';
import { PlaySessionSummaryScreen } from '@/screens/play-sessions/PlaySessionSummaryScreen';

export const playSessionRoutes = {
  PlaySessionSetup: { screen: PlaySessionSetupScreen, linking: 'sessions/new' },
  PlaySession: {
    screen: PlaySessionScreen,
    linking: 'sessions/:sessionId',
    // From iOS 26, a swipe anywhere goes back by default, which a finger sliding on a counter would trigger.
    options: { fullScreenGestureEnabled: false },
  },
  PlaySessionSummary: { screen: PlaySessionSummaryScreen, linking: 'sessions/:sessionId/summary' },
  PlaySessionEdit: { screen: PlaySessionEditScreen, linking: 'sessions/:sessionId/edit' },
  EstimateResult: { screen: EstimateResultScreen, linking: 'estimates/:estimateId' },
};
