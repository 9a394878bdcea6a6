import { Body, Controller, Post } from '@nestjs/common';
import { Access } from '../access/access.decorator.ts';
import { AiService } from '../ai/ai.service.ts';
import { ResponseSchema } from '../http/response-schema.decorator.ts';
import { CurrentCaller, type Caller } from '../rate-limits/caller.ts';
import { createTranslationPrompt } from './translation.prompt.ts';
import {
  translationRequestSchema,
  translationResponseSchema,
  type TranslationRequest,
  type TranslationResponse,
} from './translations.schemas.ts';

@Controller('ai')
export class TranslationsController {
  constructor(private readonly aiService: AiService) {}

  @Post('translate')
  @Access('guest')
  @ResponseSchema(translationResponseSchema)
  translateText(
    @Body({ schema: translationRequestSchema }) request: TranslationRequest,
    @CurrentCaller() caller: Caller,
  ): Promise<TranslationResponse> {
    return this.aiService.runTask(createTranslationPrompt(request), caller);
  }
}
