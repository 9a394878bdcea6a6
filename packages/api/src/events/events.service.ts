import { Injectable } from '@nestjs/common';
import { DAY_MS } from '@rokuscope/shared';
import { Clock } from '../adapters/clock.ts';
import { RateLimitsService, type RateLimit } from '../rate-limits/rate-limits.service.ts';
import { EventsRepository } from './events.repository.ts';
import type { UsageEventBatch } from './events.schemas.ts';

/** The app's privacy text states this period. */
const RETENTION_MS = 90 * DAY_MS;

const BATCH_LIMIT: RateLimit = {
  scope: 'usage_events',
  limit: 30,
  period: 'minute',
  errorCode: 'rate_limited',
};

@Injectable()
export class EventsService {
  constructor(
    private readonly clock: Clock,
    private readonly eventsRepository: EventsRepository,
    private readonly rateLimitsService: RateLimitsService,
  ) {}

  async recordEvents(batch: UsageEventBatch, clientAddress: string): Promise<void> {
    await this.rateLimitsService.consumeAddressLimit(BATCH_LIMIT, clientAddress);
    await this.eventsRepository.insertEvents(
      batch,
      new Date(this.clock.getCurrentDate().getTime() + RETENTION_MS),
    );
  }
}
