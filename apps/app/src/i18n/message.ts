import type { Language } from '@rokuscope/shared';

/**
 * One text in every language. Placeholders are {{name}}. None is called `count`: that name selects
 * i18next's plural forms, which need Intl.PluralRules, and Hermes lacks it.
 */
export type Message = Record<Language, string>;

export type MessageCatalog = Record<string, Message>;
