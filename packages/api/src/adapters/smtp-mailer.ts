import { createTransport, type Transporter } from 'nodemailer';
import parseAddresses from 'nodemailer/lib/addressparser';
import type { MailConfig } from '../config/config.ts';
import type { Mailer, MailMessage } from './mailer.ts';

/** Nodemailer's defaults exceed the app's request timeout. */
const TIMEOUT_MS = 10_000;

export class SmtpMailer implements Mailer {
  readonly senderAddress: string;
  private readonly transporter: Transporter;

  constructor({ SMTP_URL, MAIL_FROM }: MailConfig) {
    this.senderAddress = parseAddresses(MAIL_FROM, { flatten: true })[0].address;
    this.transporter = createTransport(
      {
        url: SMTP_URL,
        connectionTimeout: TIMEOUT_MS,
        greetingTimeout: TIMEOUT_MS,
        socketTimeout: TIMEOUT_MS,
      },
      { from: MAIL_FROM },
    );
  }

  async sendMail({ to, subject, text }: MailMessage): Promise<void> {
    await this.transporter.sendMail({ to: { name: '', address: to }, subject, text });
  }
}
