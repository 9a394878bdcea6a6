import { normalizeIp } from '@nestjs/throttler';
import type { onRequestHookHandler } from 'fastify';
import type { Clock } from '../adapters/clock.ts';
import { ApiError } from './api-error.ts';

const WINDOW_MS = 60_000;

/**
 * Allows each client address `limit` requests per minute on this instance. Unlike a guard such as
 * ThrottlerGuard, an onRequest hook refuses a request before its body is read and also counts unknown paths.
 */
export function createRequestThrottle(limit: number, clock: Clock): onRequestHookHandler {
  const requestCounts = new Map<string, number>();
  let currentWindowIndex = 0;

  return (request, reply, done) => {
    const nowMs = clock.getCurrentDate().getTime();
    const windowIndex = Math.floor(nowMs / WINDOW_MS);
    if (windowIndex !== currentWindowIndex) {
      requestCounts.clear();
      currentWindowIndex = windowIndex;
    }

    const address = normalizeIp(request.ip);
    const requestCount = (requestCounts.get(address) ?? 0) + 1;
    requestCounts.set(address, requestCount);
    if (requestCount <= limit) return done();

    const retryAfterSeconds = Math.ceil((WINDOW_MS - (nowMs % WINDOW_MS)) / 1000);
    reply.header('Retry-After', retryAfterSeconds);
    done(
      new ApiError('rate_limited', `request limit (${limit} per minute) is reached`, {
        limit,
        retryAfterSeconds,
      }),
    );
  };
}
