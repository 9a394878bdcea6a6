import { LANGUAGES, type Language } from '@rokuscope/shared';
import { z } from 'zod';
import { StoredValue } from '@/storage/stored-value';
import { getDevice } from '@/stores/settings/device';

/** Set only while the guide's language differs from the app's. */
export const guideLanguageValue = new StoredValue({
  name: 'guide-language',
  scope: 'device',
  schema: z.object({ language: z.enum(LANGUAGES) }),
});

export function setGuideLanguage(language: Language): void {
  void guideLanguageValue.set(language === getDevice().uiLanguage ? undefined : { language });
}
