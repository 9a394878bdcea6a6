export type MailMessage = { to: string; subject: string; text: string };

export abstract class Mailer {
  abstract readonly senderAddress: string;

  /** Rejects when the mail server does not accept `message`. */
  abstract sendMail(message: MailMessage): Promise<void>;
}
