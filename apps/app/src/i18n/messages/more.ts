import type { MessageCatalog } from '../message';

export const more = {
  guide: {
    ja: 'マナー・翻訳ガイド',
    en: 'Visitor’s guide',
    'zh-Hans': '礼仪与翻译指南',
    'zh-Hant': '禮儀與翻譯指南',
    ko: '매너·번역 가이드',
    es: 'Guía para visitantes',
  },
} satisfies MessageCatalog;
