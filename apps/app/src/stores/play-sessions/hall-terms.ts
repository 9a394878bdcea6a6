import { DEFAULT_MEDAL_RATES, getTokyoDate } from '@rokuscope/shared';
import { z } from 'zod';
import { RecordCollection } from '@/storage/record-collection';
import {
  hallTermsSchema,
  type HallTerms,
  type MachineKind,
  type PlaySession,
} from '@/utils/play-sessions/play-session';
import { removeUniformTendency } from './migrate-hints-and-tendency';

type HallTermsKey = Pick<PlaySession, 'hallId' | 'machineKind'>;

const DEFAULT_TERMS: Record<MachineKind, HallTerms> = {
  slot: DEFAULT_MEDAL_RATES,
  pachinko: { lendingRate: 250, exchangeRate: 25 },
};

export const hallTermsCollection = new RecordCollection({
  name: 'hall-terms',
  scope: 'owner',
  schema: hallTermsSchema.extend({ id: z.string(), savedOn: z.iso.date().optional() }),
  migrations: [removeUniformTendency],
});

function getRecordId({ hallId, machineKind }: HallTermsKey): string {
  return `${hallId ?? 'no-hall'}:${machineKind}`;
}

/** Returns the rates and tendency last used at a hall, or `fallback` on a first visit. An event day lasts one day. */
export function getHallTerms(key: HallTermsKey, fallback = DEFAULT_TERMS[key.machineKind]): HallTerms {
  const record = hallTermsCollection.get(getRecordId(key));
  const terms = hallTermsSchema.parse(record ?? fallback);
  const isEventOver = record?.hallTendency === 'high' && record.savedOn !== getTokyoDate(new Date());
  return isEventOver ? { ...terms, hallTendency: fallback.hallTendency } : terms;
}

/** Ignores a session of an earlier day, whose terms may be out of date. */
export function saveHallTerms(session: HallTermsKey & HallTerms & { startedAt?: string }): void {
  const today = getTokyoDate(new Date());
  if (session.startedAt && getTokyoDate(new Date(session.startedAt)) !== today) return;
  void hallTermsCollection.save({
    id: getRecordId(session),
    savedOn: today,
    ...hallTermsSchema.parse(session),
  });
}

/** Terms that `targetHallId` already has are kept. */
export function moveHallTerms(sourceHallId: string, targetHallId: string): void {
  for (const machineKind of ['slot', 'pachinko'] as const) {
    const record = hallTermsCollection.get(getRecordId({ hallId: sourceHallId, machineKind }));
    if (!record) continue;
    const id = getRecordId({ hallId: targetHallId, machineKind });
    if (!hallTermsCollection.get(id)) void hallTermsCollection.save({ ...record, id });
    void hallTermsCollection.remove(record.id);
  }
}
