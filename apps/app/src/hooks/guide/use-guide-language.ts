import type { Language } from '@rokuscope/shared';
import { GUIDE_LANGUAGE_ID, guideLanguageCollection } from '@/stores/guide/guide-language';
import { useLanguage } from '@/hooks/use-language';
import { useRecord } from '@/hooks/use-records';

/** The guide has its own language, so that a player can hand the phone to a visitor. It defaults to the app's. */
export function useGuideLanguage(): Language {
  const uiLanguage = useLanguage();
  const selection = useRecord(guideLanguageCollection, GUIDE_LANGUAGE_ID);
  return selection?.language ?? uiLanguage;
}
