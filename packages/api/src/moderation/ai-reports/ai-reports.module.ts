import { Module } from '@nestjs/common';
import { RateLimitsModule } from '../../rate-limits/rate-limits.module.ts';
import { AiReportsController } from './ai-reports.controller.ts';
import { AiReportsRepository } from './ai-reports.repository.ts';
import { AiReportsService } from './ai-reports.service.ts';

@Module({
  imports: [RateLimitsModule],
  controllers: [AiReportsController],
  providers: [AiReportsRepository, AiReportsService],
})
export class AiReportsModule {}
