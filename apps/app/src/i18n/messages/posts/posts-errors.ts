import type { MessageCatalog } from '../../message';

export const postsErrors = {
  already_published: {
    ja: '編集前の内容がすでに投稿されています。その投稿を削除すると、この内容を送れます。',
    en: 'An earlier version was already posted. Delete that post to send this one.',
    'zh-Hans': '修改前的内容已发布。删除该帖子后即可发送此内容。',
    'zh-Hant': '修改前的內容已發布。刪除該貼文後即可傳送此內容。',
    ko: '수정 전 내용이 이미 게시되었습니다. 그 게시물을 삭제하면 이 내용을 보낼 수 있습니다.',
    es: 'Ya se publicó una versión anterior. Elimínala para enviar esta.',
  },
  already_reported: {
    ja: 'すでに通報済みです。',
    en: 'You have already reported this.',
    'zh-Hans': '你已举报过此内容。',
    'zh-Hant': '你已檢舉過此內容。',
    ko: '이미 신고한 내용입니다.',
    es: 'Ya has denunciado este contenido.',
  },
  unsupported_image: {
    ja: 'この写真は読み込めません。別の写真を選んでください。',
    en: 'This photo cannot be read. Choose another one.',
    'zh-Hans': '无法读取这张照片，请选择其他照片。',
    'zh-Hant': '無法讀取這張照片，請選擇其他照片。',
    ko: '이 사진을 읽을 수 없습니다. 다른 사진을 선택하세요.',
    es: 'No se puede leer esta foto. Elige otra.',
  },
  photo_unavailable: {
    ja: '写真をもう一度アップロードする必要があります。再度送信してください。',
    en: 'The photos need to be uploaded again. Please send once more.',
    'zh-Hans': '需要重新上传照片，请再发送一次。',
    'zh-Hant': '需要重新上傳照片，請再傳送一次。',
    ko: '사진을 다시 업로드해야 합니다. 한 번 더 보내 주세요.',
    es: 'Hay que subir las fotos de nuevo. Vuelve a enviar.',
  },
  media_storage_unavailable: {
    ja: '現在、サーバーに写真を保存できません。写真を外すか、時間をおいてお試しください。',
    en: 'The server cannot store photos right now. Remove them or try again later.',
    'zh-Hans': '服务器暂时无法保存照片，请移除照片或稍后再试。',
    'zh-Hant': '伺服器暫時無法儲存照片，請移除照片或稍後再試。',
    ko: '지금은 서버에 사진을 저장할 수 없습니다. 사진을 빼거나 나중에 다시 시도하세요.',
    es: 'El servidor no puede guardar fotos ahora. Quítalas o inténtalo más tarde.',
  },
  post_limit_reached: {
    ja: '本日の投稿数が上限に達しました。日本時間の0時にリセットされます。',
    en: 'You have reached today’s posting limit. It resets at midnight, Japan time.',
    'zh-Hans': '今日发帖已达上限，将于日本时间0点重置。',
    'zh-Hant': '今日發文已達上限，將於日本時間0點重設。',
    ko: '오늘의 게시 한도에 도달했습니다. 일본 시간 0시에 초기화됩니다.',
    es: 'Has alcanzado el límite diario de publicaciones. Se reinicia a medianoche, hora de Japón.',
  },
} satisfies MessageCatalog;
