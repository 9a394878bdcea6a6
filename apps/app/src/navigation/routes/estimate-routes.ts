import { EstimateResultScreen } from '@/screens/estimate/EstimateResultScreen';
import { PlaySessionEditScreen } from '@/screens/estimate/PlaySessionEditScreen';
import { PlaySessionScreen } from '@/screens/estimate/PlaySessionScreen';
import { PlaySessionSetupScreen } from '@/screens/estimate/PlaySessionSetupScreen';

export const estimateRoutes = {
  PlaySessionSetup: { screen: PlaySessionSetupScreen, linking: 'sessions/new' },
  PlaySession: { screen: PlaySessionScreen, linking: 'sessions/:sessionId' },
  PlaySessionEdit: { screen: PlaySessionEditScreen, linking: 'sessions/:sessionId/edit' },
  EstimateResult: { screen: EstimateResultScreen, linking: 'estimates/:estimateId' },
};
