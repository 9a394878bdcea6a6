import { Module } from '@nestjs/common';
import { AiModule } from '../ai/ai.module.ts';
import { ModelsModule } from '../models/models.module.ts';
import { SyncModule } from '../sync/sync.module.ts';
import { HallRankingController } from './hall-ranking.controller.ts';
import { HallRankingService } from './hall-ranking.service.ts';
import { SavedAnalysesController } from './saved-analyses.controller.ts';

@Module({
  imports: [AiModule, ModelsModule, SyncModule],
  controllers: [HallRankingController, SavedAnalysesController],
  providers: [HallRankingService],
})
export class HallAnalysesModule {}
