import { Body, Controller, Ip, Post } from '@nestjs/common';
import { Access } from '../../access/access.decorator.ts';
import { ResponseSchema } from '../../http/response-schema.decorator.ts';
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
    @Ip() clientAddress: string,
  ): Promise<Explanation> {
    return this.explanationsService.explainModel(request, clientAddress);
  }
}
