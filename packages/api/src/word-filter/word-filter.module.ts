import { Module } from '@nestjs/common';
import { WordFilterService } from './word-filter.service.ts';

@Module({ providers: [WordFilterService], exports: [WordFilterService] })
export class WordFilterModule {}
