import { Injectable } from '@nestjs/common';
import { Clock } from '../../adapters/clock.ts';
import type { Caller } from '../../rate-limits/caller.ts';
import { RateLimitsService, type RateLimit } from '../../rate-limits/rate-limits.service.ts';
import { AiReportsRepository } from './ai-reports.repository.ts';
import type { AiReportList, AiReportRequest } from './ai-reports.schemas.ts';

const CALLER_LIMIT: RateLimit = {
  scope: 'ai_report_caller_hour',
  limit: 30,
  period: 'hour',
  errorCode: 'rate_limited',
};
const ADDRESS_LIMIT: RateLimit = { ...CALLER_LIMIT, scope: 'ai_report_address_hour', limit: 300 };

@Injectable()
export class AiReportsService {
  constructor(
    private readonly aiReportsRepository: AiReportsRepository,
    private readonly clock: Clock,
    private readonly rateLimitsService: RateLimitsService,
  ) {}

  async createReport(request: AiReportRequest, caller: Caller): Promise<void> {
    await this.rateLimitsService.consumeLimits([
      { ...CALLER_LIMIT, subject: caller.id },
      { ...ADDRESS_LIMIT, subject: caller.address },
    ]);
    await this.aiReportsRepository.insertReport(request, this.clock.getCurrentDate());
  }

  /** Lists the oldest first. */
  listReports(cursor: string | undefined): Promise<AiReportList> {
    return this.aiReportsRepository.listReports(cursor);
  }

  /** A reviewed report is not kept, because an answer may quote the player. */
  closeReport(reportId: string): Promise<void> {
    return this.aiReportsRepository.deleteReport(reportId);
  }
}
