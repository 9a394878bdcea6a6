import { hashKey } from '@tanstack/react-query';
import { useState } from 'react';
import { createStore, useStore } from 'zustand';
import { playSessionCollection, updatePlaySession } from '@/stores/play-sessions/play-sessions';
import type { PlaySession } from '@/utils/play-sessions/play-session';

const MAX_UNDO_DEPTH = 100;

export type ChangeSession = (update: (session: PlaySession) => Partial<PlaySession>) => void;

export type UndoableChanges = { changeSession: ChangeSession; undoChange: () => void; canUndo: boolean };

/** The changed fields, with their values before and after. */
type Change = { before: Partial<PlaySession>; after: Partial<PlaySession> };

function listFields(values: Partial<PlaySession>): (keyof PlaySession)[] {
  return Object.keys(values) as (keyof PlaySession)[];
}

function hasValues(session: PlaySession, values: Partial<PlaySession>): boolean {
  return listFields(values).every(
    (field) => session[field] === values[field] || hashKey([session[field]]) === hashKey([values[field]]),
  );
}

/** Saves changes to `session`. A change can be undone only while its fields still hold the values that it set. */
export function useUndoableChanges(session: PlaySession): UndoableChanges {
  // The handlers read stores instead of props and state, because two taps can arrive before the next render.
  const [changesStore] = useState(() => createStore<Change[]>(() => []));
  const lastChange = useStore(changesStore, (changes) => changes.at(0));
  const sessionId = session.id;

  function changeSession(update: (session: PlaySession) => Partial<PlaySession>): void {
    const current = playSessionCollection.get(sessionId);
    if (!current) return;
    const after = update(current);
    if (hasValues(current, after)) return;
    const before = Object.fromEntries(listFields(after).map((field) => [field, current[field]]));
    changesStore.setState((changes) => [{ before, after }, ...changes].slice(0, MAX_UNDO_DEPTH), true);
    updatePlaySession(sessionId, after);
  }

  function undoChange(): void {
    const current = playSessionCollection.get(sessionId);
    const [change, ...earlierChanges] = changesStore.getState();
    if (!current || !change || !hasValues(current, change.after)) return;
    changesStore.setState(earlierChanges, true);
    updatePlaySession(sessionId, change.before);
  }

  return {
    changeSession,
    undoChange,
    canUndo: lastChange !== undefined && hasValues(session, lastChange.after),
  };
}
