import { useState } from 'react';
import { playSessionCollection, updatePlaySession } from '@/stores/play-sessions/play-sessions';
import { getPlayCounts, type PlayCounts, type PlaySession } from '@/utils/play-sessions/play-session';

const MAX_UNDO_DEPTH = 100;

export type ChangeCounts = (update: (counts: PlayCounts) => PlayCounts) => void;

type CountHistory = { changeCounts: ChangeCounts; undoChange: () => void; canUndo: boolean };

export function useCountHistory(session: PlaySession): CountHistory {
  const [history, setHistory] = useState<PlayCounts[]>([]);
  const sessionId = session.id;

  function changeCounts(update: (counts: PlayCounts) => PlayCounts): void {
    // Read from the store, because two taps can arrive before the next render.
    const current = playSessionCollection.get(sessionId);
    if (!current) return;
    const counts = getPlayCounts(current);
    setHistory((entries) => [counts, ...entries].slice(0, MAX_UNDO_DEPTH));
    updatePlaySession(sessionId, getPlayCounts(update(counts)));
  }

  function undoChange(): void {
    updatePlaySession(sessionId, history[0]);
    setHistory(history.slice(1));
  }

  // startCounts changes identity when the session is edited elsewhere, which invalidates the history.
  return { changeCounts, undoChange, canUndo: history[0]?.startCounts === session.startCounts };
}
