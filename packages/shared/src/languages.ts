export const LANGUAGES = ['ja', 'en', 'zh-Hans', 'zh-Hant', 'ko', 'es'] as const;

export type Language = (typeof LANGUAGES)[number];
