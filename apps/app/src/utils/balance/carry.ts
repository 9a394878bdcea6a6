import type { PlaySession } from '@/utils/play-sessions/play-session';

type Destination = Pick<PlaySession, 'hallId' | 'machineKind' | 'exchangeRate'>;

/** Medals move only between machines of one hall and one rate. A session without a hall may be at any hall. */
export function canCarryMedals(previous: Destination, next: Destination): boolean {
  const isSameHall = previous.hallId === null || next.hallId === null || previous.hallId === next.hallId;
  return (
    isSameHall && previous.machineKind === next.machineKind && previous.exchangeRate === next.exchangeRate
  );
}
