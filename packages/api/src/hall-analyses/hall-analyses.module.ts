import { Module } from '@nestjs/common';
import { AiModule } from '../ai/ai.module.ts';
import { ModelsModule } from '../models/models.module.ts';
import { HallRankingController } from './hall-ranking.controller.ts';
import { HallRankingService } from './hall-ranking.service.ts';

@Module({
  imports: [AiModule, ModelsModule],
  controllers: [HallRankingController],
  providers: [HallRankingService],
})
export class HallAnalysesModule {}
