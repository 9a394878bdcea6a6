import type { Language } from '@rokuscope/shared';

/** Translations keyed by the catalogue's Japanese text. `ja` is set only when the app displays other Japanese text. */
export type LabelTable = Partial<Record<string, Record<Exclude<Language, 'ja'>, string> & { ja?: string }>>;
