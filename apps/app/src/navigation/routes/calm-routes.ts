import { BreathingScreen } from '@/screens/calm/BreathingScreen';
import { CalmChatScreen } from '@/screens/calm/CalmChatScreen';
import { HelpLinesScreen } from '@/screens/calm/HelpLinesScreen';

export const calmRoutes = {
  CalmChat: { screen: CalmChatScreen, linking: 'calm' },
  Breathing: { screen: BreathingScreen, linking: 'calm/breathing' },
  HelpLines: { screen: HelpLinesScreen, linking: 'help-lines' },
};
