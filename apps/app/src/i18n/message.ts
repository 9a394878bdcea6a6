import type { Language } from '@rokuscope/shared';

/** Selected by the numeric `count` option of `t`. */
export type PluralForms = { one: string; other: string };

/** One text in every language. Placeholders are {{name}}; {{count}} takes a number and groups its digits. */
export type Message = { [Key in Language]: Key extends 'en' | 'es' ? string | PluralForms : string };

export type MessageCatalog = Record<string, Message>;
