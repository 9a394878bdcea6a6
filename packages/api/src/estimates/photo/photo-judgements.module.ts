import { Module } from '@nestjs/common';
import { AiModule } from '../../ai/ai.module.ts';
import { ModelsModule } from '../../models/models.module.ts';
import { PhotoJudgementsController } from './photo-judgements.controller.ts';
import { PhotoJudgementsService } from './photo-judgements.service.ts';

@Module({
  imports: [AiModule, ModelsModule],
  controllers: [PhotoJudgementsController],
  providers: [PhotoJudgementsService],
})
export class PhotoJudgementsModule {}
