import { Module } from '@nestjs/common';
import { AiModule } from '../../ai/ai.module.ts';
import { ModelsModule } from '../models.module.ts';
import { ExplanationsController } from './explanations.controller.ts';
import { ExplanationsRepository } from './explanations.repository.ts';
import { ExplanationsService } from './explanations.service.ts';

@Module({
  imports: [AiModule, ModelsModule],
  controllers: [ExplanationsController],
  providers: [ExplanationsRepository, ExplanationsService],
})
export class ExplanationsModule {}
