import { Injectable } from '@nestjs/common';
import { Clock } from '../../adapters/clock.ts';
import { RateLimitsService, type RateLimit } from '../../rate-limits/rate-limits.service.ts';
import { AiReportsRepository } from './ai-reports.repository.ts';
import type { AiReportList, AiReportRequest } from './ai-reports.schemas.ts';

const ADDRESS_LIMIT: RateLimit = {
  scope: 'ai_report_address_hour',
  limit: 30,
  period: 'hour',
  errorCode: 'rate_limited',
};

@Injectable()
export class AiReportsService {
  constructor(
    private readonly aiReportsRepository: AiReportsRepository,
    private readonly clock: Clock,
    private readonly rateLimitsService: RateLimitsService,
  ) {}

  async createReport(request: AiReportRequest, clientAddress: string): Promise<void> {
    await this.rateLimitsService.consumeAddressLimit(ADDRESS_LIMIT, clientAddress);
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
