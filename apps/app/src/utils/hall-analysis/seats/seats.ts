import { CEILING_COUNT_UNITS, hasHallBonusCounts, type Ceiling, type SlotModel } from '@rokuscope/shared';
import { z } from 'zod';

/** A count can exceed a ceiling's limit by this factor, because the reward can start some games later. */
const CEILING_OVERRUN_FACTOR = 1.15;

/** A field that listSeatFields does not return for the model is 0. */
const seatSchema = z.object({
  unit: z.number(),
  games: z.number(),
  big: z.number(),
  reg: z.number(),
  /** The count since the last hit, in the unit of listCountedCeilings. */
  ceilingCount: z.number(),
  misses: z.number(),
});

export const seatListSchema = z.object({
  date: z.iso.date(),
  hall: z.object({ id: z.string(), name: z.string() }).nullable(),
  modelId: z.string().nullable(),
  /** In the order in which they were typed. */
  seats: z.array(seatSchema),
});

/** The counts that the data counter of an unoccupied machine shows. */
export type Seat = z.infer<typeof seatSchema>;
export type SeatField = keyof Seat;
export type SeatList = z.infer<typeof seatListSchema>;

/**
 * Returns the ceilings to which `ceilingCount` applies: those whose countUnit comes first in CEILING_COUNT_UNITS,
 * ignoring 'misses'.
 */
export function listCountedCeilings({ ceilings }: SlotModel): Ceiling[] {
  const countUnit = CEILING_COUNT_UNITS.find(
    (candidate) => candidate !== 'misses' && ceilings.some((ceiling) => ceiling.countUnit === candidate),
  );
  return ceilings.filter((ceiling) => ceiling.countUnit === countUnit);
}

/** Returns the largest `ceilingCount` that a machine usually shows. */
export function getMaxCeilingCount(model: SlotModel): number {
  return CEILING_OVERRUN_FACTOR * Math.max(0, ...listCountedCeilings(model).map(({ limit }) => limit));
}

/**
 * Returns the counted ceilings whose own count can be taken to equal `ceilingCount`. It omits:
 * - a CZ ceiling beside another ceiling, because a hall's data counter may not restart at a CZ;
 * - a ceiling that `ceilingCount` has long passed, whose count must have restarted since. A deferred reward does not
 *   restart the count, so its ceiling can be exceeded by any amount.
 */
export function listKnownCeilings(model: SlotModel, ceilingCount: number): Ceiling[] {
  const ceilings = listCountedCeilings(model);
  const hasOnlyCzCeilings = ceilings.every(({ event }) => event === 'cz');
  return ceilings
    .filter(({ event }) => hasOnlyCzCeilings || event !== 'cz')
    .filter(
      ({ isRewardDeferred, limit }) => isRewardDeferred || ceilingCount <= CEILING_OVERRUN_FACTOR * limit,
    );
}

export function findMissesCeiling({ ceilings }: SlotModel): Ceiling | undefined {
  return ceilings.find(({ countUnit }) => countUnit === 'misses');
}

/** Returns only 'unit' for a model whose seats cannot be compared. */
export function listSeatFields(model: SlotModel): SeatField[] {
  if (hasHallBonusCounts(model)) return ['unit', 'games', 'big', 'reg'];
  const fields: SeatField[] = ['unit'];
  if (listCountedCeilings(model).length > 0) fields.push('ceilingCount');
  if (findMissesCeiling(model)) fields.push('misses');
  return fields;
}

/** Returns the play session entry that records the ceiling counts of `seat`. */
export function createSeatEntry(
  model: SlotModel,
  { ceilingCount, misses }: Seat,
): { type: 'seat'; games: number; progress: Record<string, number> } {
  const ceilings = listCountedCeilings(model);
  const knownCeilings = listKnownCeilings(model, ceilingCount);
  const countsGames = ceilings.at(0)?.countUnit === 'games';
  const progress: Record<string, number> = {};
  for (const ceiling of ceilings) {
    // An unknown count is recorded as 0, so that the session never shows the ceiling as nearer than it is.
    if (!knownCeilings.includes(ceiling)) progress[ceiling.id] = 0;
    else if (!countsGames) progress[ceiling.id] = ceilingCount;
  }
  const missesCeiling = findMissesCeiling(model);
  if (missesCeiling) progress[missesCeiling.id] = misses;
  return { type: 'seat', games: countsGames ? ceilingCount : 0, progress };
}
