import { DEFAULT_BALL_RATES, DEFAULT_MEDAL_RATES, getTokyoDate } from '@rokuscope/shared';
import { z } from 'zod';
import { RecordCollection } from '@/storage/record-collection';
import {
  hallDefaultsSchema,
  type HallDefaults,
  type MachineKind,
  type PlaySession,
} from '@/utils/play-sessions/play-session';
import { removeUniformTendency } from './migrate-hints-and-tendency';

type HallDefaultsKey = Pick<PlaySession, 'hallId' | 'machineKind'>;

const FIRST_VISIT_DEFAULTS: Record<MachineKind, HallDefaults> = {
  slot: DEFAULT_MEDAL_RATES,
  pachinko: DEFAULT_BALL_RATES,
};

export const hallDefaultsCollection = new RecordCollection({
  name: 'hall-terms',
  scope: 'owner',
  schema: hallDefaultsSchema.extend({ id: z.string(), savedOn: z.iso.date().optional() }),
  migrations: [removeUniformTendency],
});

function getRecordId({ hallId, machineKind }: HallDefaultsKey): string {
  return `${hallId ?? 'no-hall'}:${machineKind}`;
}

/**
 * Returns the rates and tendency last used at a hall, or `fallback` on a first visit. The 'high' tendency describes
 * an event day, so it applies only on the date when it was saved.
 */
export function getHallDefaults(
  key: HallDefaultsKey,
  fallback = FIRST_VISIT_DEFAULTS[key.machineKind],
): HallDefaults {
  const record = hallDefaultsCollection.get(getRecordId(key));
  const defaults = hallDefaultsSchema.parse(record ?? fallback);
  const isEventOver = record?.hallTendency === 'high' && record.savedOn !== getTokyoDate(new Date());
  return isEventOver ? { ...defaults, hallTendency: fallback.hallTendency } : defaults;
}

/** Ignores a session of an earlier day, whose defaults may be out of date. */
export function saveHallDefaults(session: HallDefaultsKey & HallDefaults & { startedAt?: string }): void {
  const today = getTokyoDate(new Date());
  if (session.startedAt && getTokyoDate(new Date(session.startedAt)) !== today) return;
  void hallDefaultsCollection.save({
    id: getRecordId(session),
    savedOn: today,
    ...hallDefaultsSchema.parse(session),
  });
}

/** Defaults that `targetHallId` already has are kept. */
export function moveHallDefaults(sourceHallId: string, targetHallId: string): void {
  for (const machineKind of ['slot', 'pachinko'] as const) {
    const record = hallDefaultsCollection.get(getRecordId({ hallId: sourceHallId, machineKind }));
    if (!record) continue;
    const id = getRecordId({ hallId: targetHallId, machineKind });
    if (!hallDefaultsCollection.get(id)) void hallDefaultsCollection.save({ ...record, id });
    void hallDefaultsCollection.remove(record.id);
  }
}
