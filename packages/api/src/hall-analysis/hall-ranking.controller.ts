import { Body, Controller, Post } from '@nestjs/common';
import { Access } from '../access/access.decorator.ts';
import { ResponseSchema } from '../http/response-schema.decorator.ts';
import { CurrentCaller, type Caller } from '../rate-limits/caller.ts';
import {
  hallAnalysisRequestSchema,
  hallAnalysisResponseSchema,
  type HallAnalysisRequest,
  type HallAnalysisResponse,
} from './hall-ranking.schemas.ts';
import { HallRankingService } from './hall-ranking.service.ts';

@Controller('ai')
export class HallRankingController {
  constructor(private readonly hallRankingService: HallRankingService) {}

  @Post('hall-analysis')
  @Access('guest')
  @ResponseSchema(hallAnalysisResponseSchema)
  analyzeHall(
    @Body({ schema: hallAnalysisRequestSchema }) request: HallAnalysisRequest,
    @CurrentCaller() caller: Caller,
  ): Promise<HallAnalysisResponse> {
    return this.hallRankingService.analyzeHall(request, caller);
  }
}
