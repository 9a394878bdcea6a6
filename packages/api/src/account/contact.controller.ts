import { Controller, Get, Inject } from '@nestjs/common';
import { Access } from '../access/access.decorator.ts';
import { Mailer } from '../adapters/mailer.ts';
import { SERVER_CONFIG, type ServerConfig } from '../config/config.ts';
import { ResponseSchema } from '../http/response-schema.decorator.ts';
import { contactSchema, type Contact } from './accounts.schemas.ts';

@Controller('contact')
export class ContactController {
  constructor(
    @Inject(SERVER_CONFIG) private readonly config: ServerConfig,
    private readonly mailer: Mailer,
  ) {}

  @Get()
  @Access('guest')
  @ResponseSchema(contactSchema)
  getContact(): Contact {
    return { email: this.config.CONTACT_EMAIL ?? this.mailer.senderAddress };
  }
}
