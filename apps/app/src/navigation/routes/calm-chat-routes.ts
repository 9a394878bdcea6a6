import { BreathingScreen } from '@/screens/calm-chat/BreathingScreen';
import { CalmChatScreen } from '@/screens/calm-chat/CalmChatScreen';
import { HelpLinesScreen } from '@/screens/calm-chat/HelpLinesScreen';

export const calmChatRoutes = {
  CalmChat: { screen: CalmChatScreen, linking: 'calm' },
  Breathing: { screen: BreathingScreen, linking: 'calm/breathing' },
  HelpLines: { screen: HelpLinesScreen, linking: 'help-lines' },
};
