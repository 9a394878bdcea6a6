import type { Language } from '@rokuscope/shared';
import type { TFunction } from 'i18next';
import { i18n } from '@/i18n/i18n';
import { GUIDE_LANGUAGE_ID, guideLanguageCollection } from '@/stores/guide-language';
import { useLanguage } from './use-language';
import { useRecord } from './use-records';

/** The guide has its own language, so that a player can hand the phone to a visitor. It defaults to the app's. */
export function useGuideLanguage(): { language: Language; t: TFunction } {
  const uiLanguage = useLanguage();
  const selection = useRecord(guideLanguageCollection, GUIDE_LANGUAGE_ID);
  const language = selection?.language ?? uiLanguage;
  return { language, t: i18n.getFixedT(language) };
}
