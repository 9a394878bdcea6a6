import { Module } from '@nestjs/common';
import { AiModule } from '../ai/ai.module.ts';
import { ModelsModule } from '../models/models.module.ts';
import { EstimatesController } from './estimates.controller.ts';
import { EstimatesService } from './estimates.service.ts';

@Module({
  imports: [AiModule, ModelsModule],
  controllers: [EstimatesController],
  providers: [EstimatesService],
})
export class EstimatesModule {}
