import type { Language } from '@rokuscope/shared';

type WebPageTexts = {
  photo: string;
  drawnNumber: string;
  entrantCount: string;
  missing: string;
  openApp: string;
  appRequired: string;
};

export const WEB_PAGE_TEXTS: Record<Language, WebPageTexts> = {
  ja: {
    drawnNumber: '抽選番号',
    entrantCount: '参加人数',
    photo: '写真',
    missing: 'この投稿は削除されたか、非表示になっています。',
    openApp: 'アプリで開く',
    appRequired: '返信と実戦レポートは、無料アプリ「ロクスコープ」で見られます。',
  },
  en: {
    drawnNumber: 'Number drawn',
    entrantCount: 'Entrants',
    photo: 'Photo',
    missing: 'This post has been deleted or hidden.',
    openApp: 'Open in the app',
    appRequired: 'Replies and play reports are in the free Rokuscope app.',
  },
  'zh-Hans': {
    drawnNumber: '抽到的号码',
    entrantCount: '参加人数',
    photo: '照片',
    missing: '该帖子已被删除或隐藏。',
    openApp: '在应用中打开',
    appRequired: '回复和实战报告可在免费应用 Rokuscope 中查看。',
  },
  'zh-Hant': {
    drawnNumber: '抽到的號碼',
    entrantCount: '參加人數',
    photo: '照片',
    missing: '這則貼文已刪除或隱藏。',
    openApp: '在 App 中開啟',
    appRequired: '回覆和實戰報告可在免費的 Rokuscope App 中查看。',
  },
  ko: {
    drawnNumber: '추첨 번호',
    entrantCount: '참가 인원',
    photo: '사진',
    missing: '삭제되었거나 숨겨진 게시물입니다.',
    openApp: '앱에서 열기',
    appRequired: '답글과 실전 리포트는 무료 앱 Rokuscope에서 볼 수 있습니다.',
  },
  es: {
    drawnNumber: 'Número del sorteo',
    entrantCount: 'Participantes',
    photo: 'Foto',
    missing: 'Esta publicación se ha eliminado o está oculta.',
    openApp: 'Abrir en la app',
    appRequired: 'Las respuestas y los informes de juego están en la app gratuita Rokuscope.',
  },
};
