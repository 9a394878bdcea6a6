import type { MessageCatalog } from '../message';

export const tabs = {
  estimate: { ja: '判別', en: 'Estimate', 'zh-Hans': '推测', 'zh-Hant': '推測', ko: '판별', es: 'Estimar' },
  feed: { ja: 'フィード', en: 'Feed', 'zh-Hans': '动态', 'zh-Hant': '動態', ko: '피드', es: 'Muro' },
  halls: { ja: 'ホール', en: 'Halls', 'zh-Hans': '店铺', 'zh-Hant': '店家', ko: '매장', es: 'Salas' },
  cards: { ja: 'カード', en: 'Cards', 'zh-Hans': '卡片', 'zh-Hant': '卡片', ko: '카드', es: 'Cartas' },
  more: { ja: 'その他', en: 'More', 'zh-Hans': '更多', 'zh-Hant': '更多', ko: '더보기', es: 'Más' },
} satisfies MessageCatalog;
