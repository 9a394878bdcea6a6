import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { Clock } from '../adapters/clock.ts';
import { RetentionRepository } from './retention.repository.ts';

/** Deletes the rows of EXPIRING_TABLES whose expires_at has passed. */
@Injectable()
export class RetentionService {
  constructor(
    private readonly clock: Clock,
    private readonly retentionRepository: RetentionRepository,
  ) {}

  @Cron(CronExpression.EVERY_HOUR, { name: 'retention' })
  deleteExpiredRows(): Promise<void> {
    return this.retentionRepository.deleteExpiredRows(this.clock.getCurrentDate());
  }
}
