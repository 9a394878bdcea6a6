import { SIGN_IN_CODE_LIFETIME_MINUTES as MINUTES, type Language } from '@rokuscope/shared';
import type { MailMessage } from '../../adapters/mailer.ts';

export type CodePurpose = 'signIn' | 'accountDeletion';

type MailTexts = Record<CodePurpose, { subject: string; instruction: string }> & { warning: string };

const TEXTS: Record<Language, MailTexts> = {
  ja: {
    signIn: {
      subject: 'Rokuscope ログインコード',
      instruction: `次のコードをアプリに入力してください。有効期限は${MINUTES}分です。`,
    },
    accountDeletion: {
      subject: 'Rokuscope アカウント削除の確認コード',
      instruction: `アカウントを削除するには、次のコードを削除ページに入力してください。有効期限は${MINUTES}分です。`,
    },
    warning: 'このコードは誰にも教えないでください。心当たりがない場合は、このメールを破棄してください。',
  },
  en: {
    signIn: {
      subject: 'Your Rokuscope sign-in code',
      instruction: `Enter this code in the app. It is valid for ${MINUTES} minutes.`,
    },
    accountDeletion: {
      subject: 'Your code to delete your Rokuscope account',
      instruction: `To delete your account, enter this code on the deletion page. It is valid for ${MINUTES} minutes.`,
    },
    warning: 'Never share this code. If you did not ask for it, you can ignore this email.',
  },
  'zh-Hans': {
    signIn: {
      subject: 'Rokuscope 登录验证码',
      instruction: `请在应用中输入以下验证码，${MINUTES}分钟内有效。`,
    },
    accountDeletion: {
      subject: 'Rokuscope 删除账号验证码',
      instruction: `如需删除账号，请在删除页面输入以下验证码，${MINUTES}分钟内有效。`,
    },
    warning: '请勿将验证码告诉他人。如果这不是你本人的操作，请忽略此邮件。',
  },
  'zh-Hant': {
    signIn: {
      subject: 'Rokuscope 登入驗證碼',
      instruction: `請在應用程式中輸入以下驗證碼，${MINUTES}分鐘內有效。`,
    },
    accountDeletion: {
      subject: 'Rokuscope 刪除帳號驗證碼',
      instruction: `如要刪除帳號，請在刪除頁面輸入以下驗證碼，${MINUTES}分鐘內有效。`,
    },
    warning: '請勿將驗證碼告訴他人。如果這不是你本人的操作，請忽略這封郵件。',
  },
  ko: {
    signIn: {
      subject: 'Rokuscope 로그인 코드',
      instruction: `앱에 아래 코드를 입력하세요. ${MINUTES}분 동안 유효합니다.`,
    },
    accountDeletion: {
      subject: 'Rokuscope 계정 삭제 코드',
      instruction: `계정을 삭제하려면 삭제 페이지에 아래 코드를 입력하세요. ${MINUTES}분 동안 유효합니다.`,
    },
    warning: '코드를 다른 사람에게 알려 주지 마세요. 요청한 적이 없다면 이 메일을 무시하세요.',
  },
  es: {
    signIn: {
      subject: 'Tu código de acceso a Rokuscope',
      instruction: `Introduce este código en la app. Es válido durante ${MINUTES} minutos.`,
    },
    accountDeletion: {
      subject: 'Tu código para eliminar la cuenta de Rokuscope',
      instruction: `Para eliminar tu cuenta, introduce este código en la página de eliminación. Es válido durante ${MINUTES} minutos.`,
    },
    warning: 'No compartas este código. Si no lo has pedido, puedes ignorar este correo.',
  },
};

export function createCodeMail(
  to: string,
  code: string,
  purpose: CodePurpose,
  language: Language,
): MailMessage {
  const { warning } = TEXTS[language];
  const { subject, instruction } = TEXTS[language][purpose];
  return { to, subject, text: `${instruction}\n\n${code}\n\n${warning}\n` };
}
