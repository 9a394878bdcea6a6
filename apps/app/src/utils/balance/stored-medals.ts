import type { StoredMedalAdjustment } from '@/api/generated/client';
import { isConflictCopy, type PlaySession } from '@/utils/play-sessions/play-session';

/** A hall keeps one balance for each kind of machine and lending rate. */
export type MedalAccount = Pick<PlaySession, 'hallId' | 'hallName' | 'machineKind' | 'lendingRate'>;

export type StoredMedals = MedalAccount & { medalCount: number };

export function getAccountKey({ hallId, machineKind, lendingRate }: MedalAccount): string {
  return `${hallId}/${machineKind}/${lendingRate}`;
}

/** Drops every other field of a session or an adjustment. */
export function getMedalAccount({ hallId, hallName, machineKind, lendingRate }: MedalAccount): MedalAccount {
  return { hallId, hallName, machineKind, lendingRate };
}

/** The medals that `session` stored, less those that it replayed. */
export function getStoredMedalChange({ settlement, payout, replayedMedals = 0 }: PlaySession): number {
  return (settlement === 'store' ? payout : 0) - replayedMedals;
}

/** Returns the non-zero balances, largest first. `medalCount` is negative when replays exceed the recorded deposits. */
export function listStoredMedals(
  sessions: PlaySession[],
  adjustments: StoredMedalAdjustment[],
): StoredMedals[] {
  const balances = new Map<string, StoredMedals>();

  function addMedals(account: MedalAccount, medalChange: number): void {
    const key = getAccountKey(account);
    const medalCount = (balances.get(key)?.medalCount ?? 0) + medalChange;
    balances.set(key, { ...getMedalAccount(account), medalCount });
  }

  for (const adjustment of adjustments) addMedals(adjustment, adjustment.medalChange);
  for (const session of sessions) {
    if (!isConflictCopy(session)) addMedals(session, getStoredMedalChange(session));
  }
  return [...balances.values()]
    .filter(({ medalCount }) => medalCount !== 0)
    .sort((left, right) => right.medalCount - left.medalCount);
}

export function getStoredMedalCount(balances: StoredMedals[], account: MedalAccount): number {
  return balances.find((balance) => getAccountKey(balance) === getAccountKey(account))?.medalCount ?? 0;
}
