import type { Language } from '@rokuscope/shared';

/** Translations keyed by the catalogue's Japanese text. `ja` is present only to reword that text. */
export type LabelTable = Partial<Record<string, Record<Exclude<Language, 'ja'>, string> & { ja?: string }>>;
