import { LANGUAGES, type Language } from '@rokuscope/shared';
import Mustache from 'mustache';
import { z } from 'zod';
import { LAYOUT_TEMPLATE } from './legal-pages.templates.ts';
import { LEGAL_PAGE_TEXTS, type TextKey } from './legal-pages.texts.ts';

export const HTML_CONTENT_TYPE = 'text/html; charset=utf-8';

export const pageQuerySchema = z.object({ lang: z.enum(LANGUAGES).catch('ja') });

export type PageQuery = z.infer<typeof pageQuerySchema>;

export function renderPage(
  titleKey: TextKey,
  contentTemplate: string,
  lang: Language,
  values: object,
): string {
  const texts = Object.fromEntries(Object.entries(LEGAL_PAGE_TEXTS).map(([key, text]) => [key, text[lang]]));
  const languages = LANGUAGES.map((code) => ({ code, name: LEGAL_PAGE_TEXTS.languageName[code] }));
  const view = { ...values, lang, languages, texts, title: texts[titleKey] };
  return Mustache.render(LAYOUT_TEMPLATE, view, { content: contentTemplate });
}
