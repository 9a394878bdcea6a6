import { Module } from '@nestjs/common';
import { RateLimitsModule } from '../rate-limits/rate-limits.module.ts';
import { AiService } from './ai.service.ts';

@Module({ imports: [RateLimitsModule], providers: [AiService], exports: [AiService] })
export class AiModule {}
