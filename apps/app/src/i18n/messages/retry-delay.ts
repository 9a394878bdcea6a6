import type { MessageCatalog } from '../message';

/** `message` is the text of a limit's error. */
export const retryDelay = {
  seconds: {
    ja: '{{message}}{{seconds}}秒後にお試しください。',
    en: '{{message}} Try again in {{seconds}} s.',
    'zh-Hans': '{{message}}请在{{seconds}}秒后重试。',
    'zh-Hant': '{{message}}請在{{seconds}}秒後再試。',
    ko: '{{message}} {{seconds}}초 후에 다시 시도하세요.',
    es: '{{message}} Inténtalo en {{seconds}} s.',
  },
  minutes: {
    ja: '{{message}}{{minutes}}分後にお試しください。',
    en: '{{message}} Try again in {{minutes}} minutes.',
    'zh-Hans': '{{message}}请在{{minutes}}分钟后重试。',
    'zh-Hant': '{{message}}請在{{minutes}}分鐘後再試。',
    ko: '{{message}} {{minutes}}분 후에 다시 시도하세요.',
    es: '{{message}} Inténtalo en {{minutes}} minutos.',
  },
  hours: {
    ja: '{{message}}約{{hours}}時間後にお試しください。',
    en: '{{message}} Try again in about {{hours}} hours.',
    'zh-Hans': '{{message}}请在约{{hours}}小时后重试。',
    'zh-Hant': '{{message}}請在約{{hours}}小時後再試。',
    ko: '{{message}} 약 {{hours}}시간 후에 다시 시도하세요.',
    es: '{{message}} Inténtalo en unas {{hours}} horas.',
  },
} satisfies MessageCatalog;
