import type { MessageCatalog } from '../../message';

export const cardsErrors = {
  already_checked_in: {
    ja: 'このホールには本日チェックイン済みです。',
    en: 'You have already checked in here today.',
    'zh-Hans': '今天已在这家店签到。',
    'zh-Hant': '今天已在這家店打卡。',
    ko: '오늘 이미 이 매장에 체크인했습니다.',
    es: 'Hoy ya has hecho check-in en esta sala.',
  },
  mission_not_done: {
    ja: 'ミッションはまだ達成されていません。',
    en: 'This mission is not complete yet.',
    'zh-Hans': '任务尚未完成。',
    'zh-Hant': '任務尚未完成。',
    ko: '아직 미션을 달성하지 않았습니다.',
    es: 'Aún no has completado esta misión.',
  },
  sold_out: {
    ja: '在庫切れです。パックの配布は終了しました。',
    en: 'Sold out. Every pack has been claimed.',
    'zh-Hans': '已领完，卡包已全部发放。',
    'zh-Hant': '已領完，卡包已全部發放。',
    ko: '품절입니다. 팩이 모두 소진되었습니다.',
    es: 'Agotado. Ya no quedan sobres.',
  },
  location_inaccurate: {
    ja: '位置情報の精度が足りません',
    en: 'Your location is not precise enough',
    'zh-Hans': '定位精度不足',
    'zh-Hant': '定位精度不足',
    ko: '위치 정확도가 부족합니다',
    es: 'Tu ubicación no es lo bastante precisa',
  },
  too_far_from_hall: {
    ja: 'ホールから離れています',
    en: 'You are too far from the hall',
    'zh-Hans': '距离店铺太远',
    'zh-Hant': '距離店家太遠',
    ko: '매장에서 너무 멉니다',
    es: 'Estás demasiado lejos de la sala',
  },
} satisfies MessageCatalog;
