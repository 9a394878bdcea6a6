import { GuideTopicScreen } from '@/screens/guide/GuideTopicScreen';
import { HallButtonsScreen } from '@/screens/guide/HallButtonsScreen';
import { LargePhraseScreen } from '@/screens/guide/LargePhraseScreen';
import { StaffPhrasesScreen } from '@/screens/guide/StaffPhrasesScreen';
import { TranslationScreen } from '@/screens/guide/TranslationScreen';

export const guideRoutes = {
  GuideTopic: { screen: GuideTopicScreen, linking: 'guide/topics/:topicId' },
  HallButtons: { screen: HallButtonsScreen, linking: 'guide/buttons' },
  StaffPhrases: { screen: StaffPhrasesScreen, linking: 'guide/phrases' },
  Translation: { screen: TranslationScreen, linking: 'guide/translate' },
  LargePhrase: { screen: LargePhraseScreen },
};
