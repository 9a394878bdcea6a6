import { LANGUAGES } from '@rokuscope/shared';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { RecordCollection } from '@/storage/record-collection';
import { sortNewestFirst } from '@/utils/sort-newest-first';

const MAX_HISTORY_LENGTH = 100;

const translationSchema = z.object({
  id: z.string(),
  sourceText: z.string(),
  text: z.string(),
  /** The language of `text`. */
  lang: z.enum(LANGUAGES),
  createdAt: z.iso.datetime(),
});

export type Translation = z.infer<typeof translationSchema>;

export const translationCollection = new RecordCollection({
  name: 'translations',
  scope: 'owner',
  schema: translationSchema,
});

/** Keeps the newest `length` translations. */
export function truncateTranslations(length: number): void {
  const translations = sortNewestFirst(translationCollection.listLoaded(), ({ createdAt }) => createdAt);
  for (const { id } of translations.slice(length)) void translationCollection.remove(id);
}

export function addTranslation(translation: Omit<Translation, 'id' | 'createdAt'>): void {
  truncateTranslations(MAX_HISTORY_LENGTH - 1);
  void translationCollection.save({ ...translation, id: randomUUID(), createdAt: new Date().toISOString() });
}
