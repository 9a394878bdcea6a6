import type { PlaySession } from '@/utils/play-sessions/play-session';

type Destination = Pick<PlaySession, 'hallId' | 'machineKind' | 'exchangeRate'>;

/** True when `machineKind`, `exchangeRate` and `hallId` match. A null `hallId` matches any hall. */
export function canCarryMedals(previous: Destination, next: Destination): boolean {
  const isSameHall = previous.hallId === null || next.hallId === null || previous.hallId === next.hallId;
  return (
    isSameHall && previous.machineKind === next.machineKind && previous.exchangeRate === next.exchangeRate
  );
}
