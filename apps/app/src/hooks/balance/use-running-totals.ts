import { useIsFocused } from '@react-navigation/native';
import { calculateBalance } from '@rokuscope/shared';
import { useEffect, useEffectEvent, useState } from 'react';
import { loadOtherDayBalance, loadOtherStoredMedals } from '@/stores/balance/other-sessions';
import { getAccountKey, getStoredMedalChange } from '@/utils/balance/stored-medals';
import type { PlaySession } from '@/utils/play-sessions/play-session';

/** Each is undefined while it is loading. */
type RunningTotals = { dayBalanceYen: number | undefined; storedMedalCount: number | undefined };

/**
 * Returns the day's balance and the stored medals, including the current amounts of `session`. The other sessions are
 * loaded only when the screen gains focus or the session's medal account or `startedAt` changes.
 */
export function useRunningTotals(session: PlaySession): RunningTotals {
  const isFocused = useIsFocused();
  const [otherYen, setOtherYen] = useState<number>();
  const [otherMedals, setOtherMedals] = useState<number>();
  const accountKey = getAccountKey(session);

  const loadOtherTotals = useEffectEvent(() => {
    void loadOtherDayBalance(session).then(setOtherYen);
    void loadOtherStoredMedals(session).then(setOtherMedals);
  });
  useEffect(() => {
    if (isFocused) loadOtherTotals();
  }, [isFocused, accountKey, session.startedAt]);

  return {
    dayBalanceYen: otherYen === undefined ? undefined : otherYen + calculateBalance(session).balanceYen,
    storedMedalCount: otherMedals === undefined ? undefined : otherMedals + getStoredMedalChange(session),
  };
}
