import { useSyncExternalStore } from 'react';
import { playSessionCollection } from '@/stores/play-sessions/play-sessions';
import { findOtherVersion } from '@/stores/play-sessions/session-conflicts';
import type { PlaySession } from '@/utils/play-sessions/play-session';

export function useOtherVersion(sessionId: string): PlaySession | undefined {
  return useSyncExternalStore(playSessionCollection.subscribe, () => findOtherVersion(sessionId));
}
