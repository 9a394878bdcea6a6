import type { MessageCatalog } from '../../message';

export const authErrors = {
  account_deleted: {
    ja: 'このアカウントは削除されました。この端末の記録も消去しました。',
    en: 'This account was deleted, and its records were erased from this device.',
    'zh-Hans': '此账号已被删除，本机上的记录也已清除。',
    'zh-Hant': '此帳號已被刪除，本機上的紀錄也已清除。',
    ko: '이 계정은 삭제되었으며 이 기기의 기록도 지웠습니다.',
    es: 'Esta cuenta se eliminó y sus registros se borraron de este dispositivo.',
  },
  banned: {
    ja: 'このアカウントは利用停止中のため、この操作はできません。',
    en: 'This account is suspended, so it cannot do this.',
    'zh-Hans': '此账号已被停用，无法进行此操作。',
    'zh-Hant': '此帳號已被停權，無法進行此操作。',
    ko: '이 계정은 이용이 정지되어 이 작업을 할 수 없습니다.',
    es: 'Esta cuenta está suspendida y no puede hacer esto.',
  },
  code_invalid: {
    ja: 'コードが違います。最新のメールを確認してください。',
    en: 'That code is not right. Check the newest email.',
    'zh-Hans': '验证码不正确，请查看最新的邮件。',
    'zh-Hant': '驗證碼不正確，請查看最新的郵件。',
    ko: '코드가 올바르지 않습니다. 가장 최근 메일을 확인하세요.',
    es: 'El código no es correcto. Revisa el correo más reciente.',
  },
  code_expired: {
    ja: 'コードの有効期限が切れました。新しいコードを送信してください。',
    en: 'That code has expired. Send a new one.',
    'zh-Hans': '验证码已过期，请重新发送。',
    'zh-Hant': '驗證碼已過期，請重新傳送。',
    ko: '코드가 만료되었습니다. 새 코드를 받으세요.',
    es: 'El código ha caducado. Pide uno nuevo.',
  },
  code_locked: {
    ja: '入力ミスが続いたため、このコードは使えません。新しいコードを送信してください。',
    en: 'Too many wrong tries. Send a new code.',
    'zh-Hans': '错误次数过多，请重新发送验证码。',
    'zh-Hant': '錯誤次數過多，請重新傳送驗證碼。',
    ko: '여러 번 잘못 입력했습니다. 새 코드를 받으세요.',
    es: 'Demasiados intentos fallidos. Pide un código nuevo.',
  },
  mail_unavailable: {
    ja: 'ただいまメールを送信できません。数分後にもう一度お試しください。',
    en: 'We cannot send email right now. Please try again in a few minutes.',
    'zh-Hans': '暂时无法发送邮件，请几分钟后重试。',
    'zh-Hant': '暫時無法傳送郵件，請幾分鐘後再試一次。',
    ko: '지금은 메일을 보낼 수 없습니다. 몇 분 후에 다시 시도하세요.',
    es: 'Ahora no podemos enviar correos. Inténtalo en unos minutos.',
  },
} satisfies MessageCatalog;
