import { LANGUAGES, type Language } from '@rokuscope/shared';
import { z } from 'zod';
import { getDevice } from '@/stores/settings/device';
import { RecordCollection } from '@/storage/record-collection';

export const GUIDE_LANGUAGE_ID = 'selected';

/** Holds a record only while the guide's language differs from the app's. */
export const guideLanguageCollection = new RecordCollection({
  name: 'guide-language',
  scope: 'device',
  schema: z.object({ id: z.string(), language: z.enum(LANGUAGES) }),
});

export function setGuideLanguage(language: Language): void {
  if (language === getDevice().uiLanguage) void guideLanguageCollection.remove(GUIDE_LANGUAGE_ID);
  else void guideLanguageCollection.save({ id: GUIDE_LANGUAGE_ID, language });
}
