import { getPayoutAfterRefill, parseNumber, type PlayAmounts } from '@rokuscope/shared';
import { parseNumberFields } from '@/utils/parse-number-fields';
import type { PlaySession } from '@/utils/play-sessions/play-session';

export const RATE_NAMES = ['lendingRate', 'exchangeRate'] as const;

const FIELD_NAMES = ['investment', 'investmentMedals', 'replayedMedals', ...RATE_NAMES] as const;

type AmountValues = Record<string, string>;

function hasUntouchedCarry(session: PlaySession): boolean {
  return session.status === 'active' && getPayoutAfterRefill(session) !== session.payout;
}

/** `payout` starts blank while it is only the prefilled carry, so that readAmountValues can detect a typed value. */
export function createAmountValues(session: PlaySession): AmountValues {
  return {
    ...Object.fromEntries(FIELD_NAMES.map((name) => [name, String(session[name] || '')])),
    payout: hasUntouchedCarry(session) ? '' : String(session.payout || ''),
    receivedYen: String(session.receivedYen ?? ''),
  };
}

export function readAmountValues(session: PlaySession, values: AmountValues): PlayAmounts {
  const { investment, investmentMedals, replayedMedals, payout, lendingRate, exchangeRate } =
    parseNumberFields(values);
  const amounts = {
    investment,
    investmentMedals,
    replayedMedals,
    payout,
    isPayoutTyped: values.payout !== '',
    receivedYen: parseNumber(values.receivedYen) ?? undefined,
    lendingRate,
    exchangeRate,
  };
  if (amounts.isPayoutTyped || !hasUntouchedCarry(session)) return amounts;

  const isRefilled = investment > session.investment || replayedMedals > (session.replayedMedals ?? 0);
  return { ...amounts, payout: isRefilled ? 0 : investmentMedals };
}
