import type { MessageCatalog } from '../../message';

export const hallsErrors = {
  hall_already_listed: {
    ja: '同じ名前のホールが近くに掲載されています。別の店舗なら支店名も入れてください。',
    en: 'A hall with this name is already listed nearby. If yours is another branch, include the branch name.',
    'zh-Hans': '附近已收录同名店铺。如果是另一家分店，请加上分店名。',
    'zh-Hant': '附近已收錄同名店家。如果是另一家分店，請加上分店名稱。',
    ko: '근처에 같은 이름의 매장이 이미 있습니다. 다른 지점이라면 지점명도 입력해 주세요.',
    es: 'Ya hay una sala con este nombre cerca. Si es otra sucursal, incluye su nombre.',
  },
  hall_closed: {
    ja: 'このホールは閉店しています。',
    en: 'This hall has closed down.',
    'zh-Hans': '这家店铺已停业。',
    'zh-Hant': '這家店已歇業。',
    ko: '폐업한 매장입니다.',
    es: 'Esta sala ha cerrado definitivamente.',
  },
  suggestion_limit_reached: {
    ja: '本日の提案数が上限に達しました。日本時間の0時にリセットされます。',
    en: 'You have reached today’s limit of suggestions. It resets at midnight, Japan time.',
    'zh-Hans': '今天的建议次数已达上限，将在日本时间0点重置。',
    'zh-Hant': '今天的建議次數已達上限，將在日本時間0點重設。',
    ko: '오늘의 제안 한도에 도달했습니다. 일본 시간 0시에 초기화됩니다.',
    es: 'Has llegado al límite de sugerencias de hoy. Se reinicia a medianoche, hora de Japón.',
  },
  position_outside_prefecture: {
    ja: 'この位置は住所の都道府県の外です。住所と位置をお確かめください。',
    en: 'This location is outside the prefecture of the address. Check both.',
    'zh-Hans': '该位置不在地址所属的都道府县内，请确认地址和位置。',
    'zh-Hant': '該位置不在地址所屬的都道府縣內，請確認地址和位置。',
    ko: '이 위치는 주소의 도도부현 밖입니다. 주소와 위치를 확인해 주세요.',
    es: 'Esta ubicación está fuera de la prefectura de la dirección. Revisa ambas.',
  },
} satisfies MessageCatalog;
