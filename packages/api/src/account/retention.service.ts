import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { Clock } from '../adapters/clock.ts';
import { RetentionRepository } from './retention.repository.ts';

/** Deletes personal data that has outlived its purpose. */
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
