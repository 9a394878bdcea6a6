import type { ReactElement } from 'react';
import { GuideLanguageProvider } from '@/components/guide/GuideLanguageProvider';
import { GuideTopicScreen } from '@/screens/guide/GuideTopicScreen';
import { HallButtonsScreen } from '@/screens/guide/HallButtonsScreen';
import { LargePhraseScreen } from '@/screens/guide/LargePhraseScreen';
import { StaffPhrasesScreen } from '@/screens/guide/StaffPhrasesScreen';
import { TranslationScreen } from '@/screens/guide/TranslationScreen';

export function renderGuideLayout({ children }: { children: ReactElement }): ReactElement {
  return <GuideLanguageProvider>{children}</GuideLanguageProvider>;
}

export const guideRoutes = {
  GuideTopic: { screen: GuideTopicScreen, layout: renderGuideLayout, linking: 'guide/topics/:topicId' },
  HallButtons: { screen: HallButtonsScreen, layout: renderGuideLayout, linking: 'guide/buttons' },
  StaffPhrases: { screen: StaffPhrasesScreen, layout: renderGuideLayout, linking: 'guide/phrases' },
  Translation: { screen: TranslationScreen, layout: renderGuideLayout, linking: 'guide/translate' },
  LargePhrase: { screen: LargePhraseScreen, layout: renderGuideLayout },
};
