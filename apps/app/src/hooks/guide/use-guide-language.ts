import type { Language } from '@rokuscope/shared';
import { guideLanguageValue } from '@/stores/guide/guide-language';
import { useLanguage } from '@/hooks/use-language';
import { useStoredValue } from '@/hooks/use-records';

/** The guide has its own language, so that a player can hand the phone to a visitor. It defaults to the app's. */
export function useGuideLanguage(): Language {
  const uiLanguage = useLanguage();
  const selection = useStoredValue(guideLanguageValue);
  return selection?.language ?? uiLanguage;
}
