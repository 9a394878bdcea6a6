import { Body, Controller, Get, Header, Post, Query, Res } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import Mustache from 'mustache';
import { Access } from '../access/access.decorator.ts';
import { CurrentCaller, type Caller } from '../rate-limits/caller.ts';
import { deletionFormSchema, DeletionFormService, type DeletionForm } from './deletion-form.service.ts';
import { DELETION_TEMPLATES } from './legal-pages.templates.ts';
import { LEGAL_PAGE_TEXTS } from './legal-pages.texts.ts';
import { HTML_CONTENT_TYPE, pageQuerySchema, renderPage, type PageQuery } from './render-page.ts';

/** Deletes an account without the app, as Google Play requires. */
@ApiExcludeController()
@Controller('delete-account')
export class DeletionPageController {
  constructor(private readonly deletionFormService: DeletionFormService) {}

  @Get()
  @Access('guest')
  @Header('Content-Type', HTML_CONTENT_TYPE)
  getDeletionPage(@Query({ schema: pageQuerySchema }) { lang }: PageQuery): string {
    return renderPage('deletionTitle', DELETION_TEMPLATES.email, lang, {});
  }

  @Post()
  @Access('guest')
  async submitDeletionForm(
    @Query({ schema: pageQuerySchema }) { lang }: PageQuery,
    @Body({ schema: deletionFormSchema }) form: DeletionForm,
    @CurrentCaller() caller: Caller,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<string> {
    const { status, step, errorKey, retryAfterMinutes } = await this.deletionFormService.submitForm(
      form,
      lang,
      caller,
    );
    const errorMessage =
      errorKey && Mustache.render(LEGAL_PAGE_TEXTS[errorKey][lang], { minutes: retryAfterMinutes });
    reply.type(HTML_CONTENT_TYPE).status(status);
    return renderPage('deletionTitle', DELETION_TEMPLATES[step], lang, { email: form.email, errorMessage });
  }
}
