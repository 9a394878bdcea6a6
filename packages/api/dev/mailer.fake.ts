import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { normalizeEmail } from '@rokuscope/shared';
import type { Mailer, MailMessage } from '../src/adapters/mailer.ts';

/** Prints each message instead of sending it. */
export class FakeMailer implements Mailer {
  readonly senderAddress = 'support@example.com';
  private readonly newestMessages = new Map<string, Omit<MailMessage, 'to'>>();

  async sendMail({ to, subject, text }: MailMessage): Promise<void> {
    this.newestMessages.set(to, { subject, text });
    console.log(`Mail to ${to}: ${subject}\n${text}`);
  }

  /** Serves the newest message to an address at GET /dev/mail?to=. */
  registerInboxRoute(app: NestFastifyApplication): void {
    app
      .getHttpAdapter()
      .getInstance()
      .get<{ Querystring: { to?: string } }>('/dev/mail', async ({ query }, reply) => {
        const message = this.newestMessages.get(normalizeEmail(String(query.to)));
        return (
          message ?? reply.status(404).send({ code: 'not_found', message: `to (${query.to}) has no mail` })
        );
      });
  }
}
