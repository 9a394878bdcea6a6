import type { ServerConfig } from '../config/config.ts';
import type { Caller } from '../rate-limits/caller.ts';
import type { SubjectLimit } from '../rate-limits/rate-limits.service.ts';

type AiLimits = Record<
  'callerMinute' | 'callerDay' | 'addressMinute' | 'addressDay' | 'totalDay',
  SubjectLimit
>;

function createMinuteLimit(scope: string, subject: string, limit: number): SubjectLimit {
  return { scope, subject, limit, period: 'minute', errorCode: 'rate_limited' };
}

/**
 * When `canUseReserve` is false, each daily limit is reduced by AI_CALM_RESERVE_PERCENT, which leaves that share for
 * the calm chat. All tasks increment the same counters.
 */
export function createAiLimits(config: ServerConfig, caller: Caller, canUseReserve: boolean): AiLimits {
  const usablePercent = canUseReserve ? 100 : 100 - config.AI_CALM_RESERVE_PERCENT;

  function createDailyLimit(scope: string, subject: string, fullLimit: number): SubjectLimit {
    const limit = Math.ceil((fullLimit * usablePercent) / 100);
    return { scope, subject, limit, period: 'day', errorCode: 'ai_daily_limit_reached' };
  }

  return {
    callerMinute: createMinuteLimit('ai_caller_minute', caller.id, config.AI_CALLER_MINUTE_LIMIT),
    callerDay: createDailyLimit('ai_caller_day', caller.id, config.AI_CALLER_DAILY_LIMIT),
    addressMinute: createMinuteLimit('ai_address_minute', caller.address, config.AI_ADDRESS_MINUTE_LIMIT),
    addressDay: createDailyLimit('ai_address_day', caller.address, config.AI_ADDRESS_DAILY_LIMIT),
    totalDay: createDailyLimit('ai_total_day', 'all', config.AI_DAILY_LIMIT),
  };
}
