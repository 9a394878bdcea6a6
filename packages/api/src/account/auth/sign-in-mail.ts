import { SIGN_IN_CODE_LIFETIME_MINUTES as MINUTES, type Language } from '@rokuscope/shared';
import type { MailMessage } from '../../adapters/mailer.ts';

const TEXTS: Record<Language, { subject: string; instruction: string; warning: string }> = {
  ja: {
    subject: 'Rokuscope ログインコード',
    instruction: `次のコードをアプリに入力してください。有効期限は${MINUTES}分です。`,
    warning: 'このコードは誰にも教えないでください。心当たりがない場合は、このメールを破棄してください。',
  },
  en: {
    subject: 'Your Rokuscope sign-in code',
    instruction: `Enter this code in the app. It is valid for ${MINUTES} minutes.`,
    warning: 'Never share this code. If you did not ask for it, you can ignore this email.',
  },
  'zh-Hans': {
    subject: 'Rokuscope 登录验证码',
    instruction: `请在应用中输入以下验证码，${MINUTES}分钟内有效。`,
    warning: '请勿将验证码告诉他人。如果这不是你本人的操作，请忽略此邮件。',
  },
  'zh-Hant': {
    subject: 'Rokuscope 登入驗證碼',
    instruction: `請在應用程式中輸入以下驗證碼，${MINUTES}分鐘內有效。`,
    warning: '請勿將驗證碼告訴他人。如果這不是你本人的操作，請忽略這封郵件。',
  },
  ko: {
    subject: 'Rokuscope 로그인 코드',
    instruction: `앱에 아래 코드를 입력하세요. ${MINUTES}분 동안 유효합니다.`,
    warning: '코드를 다른 사람에게 알려 주지 마세요. 요청한 적이 없다면 이 메일을 무시하세요.',
  },
  es: {
    subject: 'Tu código de acceso a Rokuscope',
    instruction: `Introduce este código en la app. Es válido durante ${MINUTES} minutos.`,
    warning: 'No compartas este código. Si no lo has pedido, puedes ignorar este correo.',
  },
};

export function createSignInMail(to: string, code: string, language: Language): MailMessage {
  const { subject, instruction, warning } = TEXTS[language];
  return { to, subject, text: `${instruction}\n\n${code}\n\n${warning}\n` };
}
