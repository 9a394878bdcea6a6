import { createTransport, type Transporter } from 'nodemailer';
import parseAddresses from 'nodemailer/lib/addressparser';
import type { MailConfig } from '../config/config.ts';
import type { Mailer, MailMessage } from './mailer.ts';

/** Covers the whole exchange. It is shorter than the app's 30 s timeout so that the app receives mail_unavailable. */
const DEFAULT_TIMEOUT_MS = 15_000;

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

type SmtpError = { code?: string; command?: string; responseCode?: number };

/** Omits the error's message: a server's reply may quote the recipient. */
function rethrowSmtpError({ code, command, responseCode }: SmtpError): never {
  throw new Error(`SMTP failed (${[code, command, responseCode].filter(Boolean).join(' ')})`);
}

export class SmtpMailer implements Mailer {
  readonly senderAddress: string;
  private readonly transporter: Transporter;

  constructor(
    { SMTP_URL, MAIL_FROM }: MailConfig,
    private readonly timeoutMs = DEFAULT_TIMEOUT_MS,
  ) {
    this.senderAddress = parseAddresses(MAIL_FROM, { flatten: true })[0].address;
    this.transporter = createTransport(
      {
        url: SMTP_URL,
        // Without this, a server or attacker that omits STARTTLS receives the password and the code in clear text.
        requireTLS: !LOOPBACK_HOSTS.includes(new URL(SMTP_URL).hostname),
        connectionTimeout: timeoutMs,
        greetingTimeout: timeoutMs,
        socketTimeout: timeoutMs,
      },
      { from: MAIL_FROM },
    );
  }

  async sendMail({ to, subject, text }: MailMessage): Promise<void> {
    // Nodemailer's timeouts measure inactivity and restart on every reply, so this timer limits the total duration.
    let timer: NodeJS.Timeout | undefined;
    const timeout = new Promise<never>((_, reject) => {
      timer = setTimeout(
        () => reject(new Error(`SMTP exceeded timeoutMs (${this.timeoutMs})`)),
        this.timeoutMs,
      );
    });
    const delivery = this.transporter
      .sendMail({ to: { name: '', address: to }, subject, text })
      .catch(rethrowSmtpError);
    await Promise.race([delivery, timeout]).finally(() => clearTimeout(timer));
  }
}
