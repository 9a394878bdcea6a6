import { Body, Controller, Post } from '@nestjs/common';
import { Access } from '../../access/access.decorator.ts';
import { ResponseSchema } from '../../http/response-schema.decorator.ts';
import { CurrentCaller, type Caller } from '../../rate-limits/caller.ts';
import {
  explanationRequestSchema,
  explanationSchema,
  type Explanation,
  type ExplanationRequest,
} from './explanations.schemas.ts';
import { ExplanationsService } from './explanations.service.ts';

@Controller('ai')
export class ExplanationsController {
  constructor(private readonly explanationsService: ExplanationsService) {}

  @Post('explain')
  @Access('guest')
  @ResponseSchema(explanationSchema)
  explainModel(
    @Body({ schema: explanationRequestSchema }) request: ExplanationRequest,
    @CurrentCaller() caller: Caller,
  ): Promise<Explanation> {
    return this.explanationsService.explainModel(request, caller);
  }
}
