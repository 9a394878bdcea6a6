export type MailMessage = { to: string; subject: string; text: string };

export abstract class Mailer {
  abstract readonly senderAddress: string;

  /** Rejects when the mail server does not accept `message`. The error is logged, so it must not quote `message`. */
  abstract sendMail(message: MailMessage): Promise<void>;
}
