import type { ReactElement } from 'react';
import { GuideLanguageProvider } from '@/components/guide/GuideLanguageProvider';
import { GlossaryScreen } from '@/screens/glossary/GlossaryScreen';
import { GuideScreen } from '@/screens/guide/GuideScreen';
import { GuideTopicScreen } from '@/screens/guide/GuideTopicScreen';
import { HallButtonsScreen } from '@/screens/guide/HallButtonsScreen';
import { LargePhraseScreen } from '@/screens/guide/LargePhraseScreen';
import { StaffPhrasesScreen } from '@/screens/guide/StaffPhrasesScreen';
import { TranslationScreen } from '@/screens/guide/TranslationScreen';

export function renderGuideLayout({ children }: { children: ReactElement }): ReactElement {
  return <GuideLanguageProvider>{children}</GuideLanguageProvider>;
}

export const guideRoutes = {
  // Opens above the tabs, so that Back returns to the caller. MoreStack has the same screen as Guide.
  BeginnerGuide: { screen: GuideScreen, layout: renderGuideLayout, linking: 'guide/beginner' },
  GuideTopic: { screen: GuideTopicScreen, layout: renderGuideLayout, linking: 'guide/topics/:topicId' },
  GuideGlossary: { screen: GlossaryScreen, layout: renderGuideLayout, linking: 'guide/glossary' },
  HallButtons: { screen: HallButtonsScreen, layout: renderGuideLayout, linking: 'guide/buttons' },
  StaffPhrases: { screen: StaffPhrasesScreen, layout: renderGuideLayout, linking: 'guide/phrases' },
  Translation: { screen: TranslationScreen, layout: renderGuideLayout, linking: 'guide/translate' },
  LargePhrase: { screen: LargePhraseScreen, layout: renderGuideLayout },
};
