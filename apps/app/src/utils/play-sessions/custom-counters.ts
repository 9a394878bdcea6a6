import type { Counter } from '@rokuscope/shared';
import { CUSTOM_KEY_PREFIX, type PlayCounts } from './entries/session-entry';
import { filterCountKeys } from './entries/set-entries';
import type { PlaySession } from './play-session';

export const MAX_CUSTOM_COUNTERS = 6;
export const MAX_COUNTER_NAME_LENGTH = 16;

const CUSTOM_KEYS = Array.from(
  { length: MAX_CUSTOM_COUNTERS },
  (_, index) => `${CUSTOM_KEY_PREFIX}${index + 1}`,
);

type CustomCounters = Pick<PlaySession, 'customCounters'>;

/** Returns the custom counters as koyaku without denominators. The estimate ignores them. */
export function listCustomCounters({ customCounters = [] }: CustomCounters): Counter[] {
  return customCounters.map(({ key, name }) => ({ key, labelJa: name, role: 'koyaku', denominators: [] }));
}

export function addCustomCounter({ customCounters = [] }: CustomCounters, name: string): CustomCounters {
  const key = CUSTOM_KEYS.find((candidate) => customCounters.every((counter) => counter.key !== candidate));
  return { customCounters: key ? [...customCounters, { key, name }] : customCounters };
}

export function removeCustomCounter(session: PlaySession, removedKey: string): PlayCounts & CustomCounters {
  return {
    ...filterCountKeys(session, (key) => key !== removedKey),
    customCounters: session.customCounters?.filter(({ key }) => key !== removedKey),
  };
}
