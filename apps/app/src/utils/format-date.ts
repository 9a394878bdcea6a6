import type { Language } from '@rokuscope/shared';
import type { Locale } from 'date-fns';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { ja } from 'date-fns/locale/ja';
import { ko } from 'date-fns/locale/ko';
import { zhCN } from 'date-fns/locale/zh-CN';
import { zhTW } from 'date-fns/locale/zh-TW';

export const DATE_LOCALES: Record<Language, Locale> = {
  ja,
  en: enUS,
  'zh-Hans': zhCN,
  'zh-Hant': zhTW,
  ko,
  es,
};

const MONTH_DAY_PATTERNS: Record<Language, string> = {
  ja: 'M月d日',
  en: 'MMM d',
  'zh-Hans': 'M月d日',
  'zh-Hant': 'M月d日',
  ko: 'M월 d일',
  es: 'd MMM',
};

/** Omits the year when it is the current one. */
export function formatDate(time: string | Date, language: Language): string {
  const isCurrentYear = new Date(time).getFullYear() === new Date().getFullYear();
  return format(time, isCurrentYear ? MONTH_DAY_PATTERNS[language] : 'PP', {
    locale: DATE_LOCALES[language],
  });
}

export function formatDateTime(time: string | Date, language: Language): string {
  return `${formatDate(time, language)} ${format(time, 'H:mm')}`;
}

/** Formats the month of `yearMonth`, given as YYYY-MM. */
export function formatMonthName(yearMonth: string, language: Language): string {
  return format(`${yearMonth}-15T12:00:00Z`, 'LLLL', { locale: DATE_LOCALES[language] });
}
