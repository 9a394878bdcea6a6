import { DEFAULT_MEDAL_RATES } from '@rokuscope/shared';
import { z } from 'zod';
import {
  hallTermsSchema,
  type HallTerms,
  type MachineKind,
  type PlaySession,
} from '@/utils/play-session/play-session';
import { RecordCollection } from './storage/record-collection';

type HallTermsKey = Pick<PlaySession, 'hallId' | 'machineKind'>;

const DEFAULT_TERMS: Record<MachineKind, HallTerms> = {
  slot: { hallTendency: 'uniform', ...DEFAULT_MEDAL_RATES },
  pachinko: { hallTendency: 'uniform', lendingRate: 250, exchangeRate: 25 },
};

export const hallTermsCollection = new RecordCollection({
  name: 'hall-terms',
  scope: 'owner',
  schema: hallTermsSchema.extend({ id: z.string() }),
});

function getRecordId({ hallId, machineKind }: HallTermsKey): string {
  return `${hallId ?? 'no-hall'}:${machineKind}`;
}

/** Returns the rates and tendency last used at a hall. */
export function getHallTerms(key: HallTermsKey): HallTerms {
  return hallTermsSchema.parse(hallTermsCollection.get(getRecordId(key)) ?? DEFAULT_TERMS[key.machineKind]);
}

export function saveHallTerms(session: HallTermsKey & HallTerms): void {
  void hallTermsCollection.save({ id: getRecordId(session), ...hallTermsSchema.parse(session) });
}
