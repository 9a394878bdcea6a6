import { useSyncExternalStore } from 'react';
import { playSessionCollection } from '@/stores/play-sessions';
import { findOtherVersion } from '@/stores/session-conflicts';
import type { PlaySession } from '@/utils/play-session/play-session';

export function useOtherVersion(sessionId: string): PlaySession | undefined {
  return useSyncExternalStore(playSessionCollection.subscribe, () => findOtherVersion(sessionId));
}
