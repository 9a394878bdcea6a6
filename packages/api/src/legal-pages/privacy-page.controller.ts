import { Controller, Get, Header, Inject, Query } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import { PRIVACY_POLICY } from '@rokuscope/shared';
import { Access } from '../access/access.decorator.ts';
import { LlmClient } from '../adapters/llm-client.ts';
import { Mailer } from '../adapters/mailer.ts';
import { SERVER_CONFIG, type ServerConfig } from '../config/config.ts';
import { PRIVACY_TEMPLATE } from './legal-pages.templates.ts';
import { HTML_CONTENT_TYPE, pageQuerySchema, renderPage, type PageQuery } from './render-page.ts';

@ApiExcludeController()
@Controller('privacy')
export class PrivacyPageController {
  constructor(
    @Inject(SERVER_CONFIG) private readonly config: ServerConfig,
    private readonly llmClient: LlmClient,
    private readonly mailer: Mailer,
  ) {}

  @Get()
  @Access('guest')
  @Header('Content-Type', HTML_CONTENT_TYPE)
  getPrivacyPage(@Query({ schema: pageQuerySchema }) { lang }: PageQuery): string {
    return renderPage('privacyTitle', PRIVACY_TEMPLATE, lang, {
      sections: Object.values(PRIVACY_POLICY).map(({ title, body }) => ({
        heading: title[lang],
        body: body[lang],
      })),
      providerName: this.llmClient.providerName,
      contactEmail: this.config.CONTACT_EMAIL ?? this.mailer.senderAddress,
    });
  }
}
