import { Injectable } from '@nestjs/common';
import { normalizeIp } from '@nestjs/throttler';
import { Clock } from '../adapters/clock.ts';
import { RateLimitsService, type RateLimit } from '../rate-limits/rate-limits.service.ts';
import { AiReportsRepository } from './ai-reports.repository.ts';
import type { AiReportList, AiReportRequest } from './ai-reports.schemas.ts';

const PAGE_SIZE = 20;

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
    await this.rateLimitsService.consumeLimit(ADDRESS_LIMIT, normalizeIp(clientAddress));
    await this.aiReportsRepository.insertReport(request, this.clock.getTime());
  }

  /** Lists the oldest first. */
  async listReports(cursor = '0'): Promise<AiReportList> {
    const rows = await this.aiReportsRepository.listReports(cursor, PAGE_SIZE + 1);
    return {
      items: rows.slice(0, PAGE_SIZE),
      nextCursor: rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1].id : null,
    };
  }

  /** A reviewed report is not kept, because an answer may quote the player. */
  closeReport(reportId: string): Promise<void> {
    return this.aiReportsRepository.deleteReport(reportId);
  }
}
