import type { Message } from '../message';

/** Translations keyed by the catalogue's Japanese text. `ja` is present only to reword that text. */
export type LabelTable = Partial<Record<string, Omit<Message, 'ja'> & { ja?: string }>>;
