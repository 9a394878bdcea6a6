import { Injectable } from '@nestjs/common';
import { normalizeIp } from '@nestjs/throttler';
import { getTokyoDayRange } from '@rokuscope/shared';
import { Clock } from '../adapters/clock.ts';
import { Database, type Queryable } from '../database/database.ts';
import { ApiError } from '../http/api-error.ts';
import type { ErrorCode } from '../http/error-codes.ts';
import { RateLimitsRepository } from './rate-limits.repository.ts';

export type RateLimit = {
  scope: string;
  limit: number;
  /** A fixed window; 'day' is a calendar day in Asia/Tokyo. */
  period: 'minute' | 'hour' | 'day';
  errorCode: ErrorCode;
};

export type SubjectLimit = RateLimit & { subject: string };

/** Decrements the count of each of `limits`, in the window in which consumeLimits incremented it. */
type RefundLimits = (limits: SubjectLimit[]) => Promise<void>;

const PERIOD_MS = { minute: 60_000, hour: 3_600_000 };

function getWindowEnd(period: RateLimit['period'], time: Date): Date {
  if (period === 'day') return getTokyoDayRange(time).end;
  return new Date((Math.floor(time.getTime() / PERIOD_MS[period]) + 1) * PERIOD_MS[period]);
}

@Injectable()
export class RateLimitsService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly rateLimitsRepository: RateLimitsRepository,
  ) {}

  /** Counts an IPv6 address as its subnet, within which a client can change address freely. */
  consumeAddressLimit(rateLimit: RateLimit, clientAddress: string): Promise<void> {
    return this.consumeLimit(rateLimit, normalizeIp(clientAddress));
  }

  /** Counts one request by `subject` or throws `errorCode`. A rollback of `queryable` restores the count. */
  consumeLimit(rateLimit: RateLimit, subject: string, queryable: Queryable = this.database): Promise<void> {
    return this.countRequest(queryable, { ...rateLimit, subject }, this.clock.getCurrentDate());
  }

  /** Counts one request in all of `limits`, or in none when one of them throws its `errorCode`. */
  async consumeLimits(limits: SubjectLimit[]): Promise<RefundLimits> {
    const now = this.clock.getCurrentDate();
    await this.database.runTransaction(async (transaction) => {
      for (const limit of limits) await this.countRequest(transaction, limit, now);
    });
    return async (refundedLimits) => {
      for (const limit of refundedLimits) {
        const expiresAt = getWindowEnd(limit.period, now);
        await this.rateLimitsRepository.decrementCount(this.database, { ...limit, expiresAt });
      }
    };
  }

  private async countRequest(
    queryable: Queryable,
    { scope, subject, limit, period, errorCode }: SubjectLimit,
    now: Date,
  ): Promise<void> {
    const expiresAt = getWindowEnd(period, now);
    if (await this.rateLimitsRepository.incrementCount(queryable, { scope, subject, limit, expiresAt }))
      return;

    const retryAfterSeconds = Math.ceil((expiresAt.getTime() - now.getTime()) / 1000);
    throw new ApiError(errorCode, `${scope} limit (${limit} per ${period}) is reached`, {
      limit,
      retryAfterSeconds,
    });
  }
}
