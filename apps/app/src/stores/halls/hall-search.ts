import type { Coordinates, Prefecture } from '@rokuscope/shared';
import { createStore } from 'zustand';
import type { Station } from '@/api/generated/client';

/** The halls that a search applies to. 'user' covers all of Japan when the position is unknown. */
export type HallScope =
  | { kind: 'user' }
  | { kind: 'favorites' }
  | { kind: 'prefecture'; prefecture: Prefecture }
  | { kind: 'station'; origin: Station }
  | { kind: 'mapArea'; origin: Coordinates };

type HallSearch = { text: string; scope: HallScope; modelId?: string; selectedHallId?: string };

const EMPTY_SEARCH: HallSearch = { text: '', scope: { kind: 'user' } };

/** The search state of the Halls tab. It is a store because HallsWithModel sets it from a model's page. */
export const hallSearchStore = createStore(() => EMPTY_SEARCH);

export function updateHallSearch(fields: Partial<HallSearch>): void {
  hallSearchStore.setState(fields);
}

/** Sets `fields`, and resets every other field to its initial value. */
export function resetHallSearch(fields: Partial<HallSearch> = {}): void {
  hallSearchStore.setState({ ...EMPTY_SEARCH, ...fields }, true);
}
