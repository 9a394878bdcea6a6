import { Body, Controller, Post } from '@nestjs/common';
import { Access } from '../access/access.decorator.ts';
import { ResponseSchema } from '../http/response-schema.decorator.ts';
import { CurrentCaller, type Caller } from '../rate-limits/caller.ts';
import {
  estimateRequestSchema,
  estimateResponseSchema,
  type EstimateRequest,
  type EstimateResponse,
} from './estimates.schemas.ts';
import { EstimatesService } from './estimates.service.ts';

@Controller('ai')
export class EstimatesController {
  constructor(private readonly estimatesService: EstimatesService) {}

  @Post('estimate')
  @Access('guest')
  @ResponseSchema(estimateResponseSchema)
  refineEstimate(
    @Body({ schema: estimateRequestSchema }) request: EstimateRequest,
    @CurrentCaller() caller: Caller,
  ): Promise<EstimateResponse> {
    return this.estimatesService.refineEstimate(request, caller);
  }
}
