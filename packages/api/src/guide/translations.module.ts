import { Module } from '@nestjs/common';
import { AiModule } from '../ai/ai.module.ts';
import { TranslationsController } from './translations.controller.ts';

@Module({ imports: [AiModule], controllers: [TranslationsController] })
export class TranslationsModule {}
