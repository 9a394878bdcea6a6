import type { Counter } from '@rokuscope/shared';
import type { SessionMachine } from '@/hooks/play-sessions/use-machine';
import type { ChangeSession } from '@/hooks/play-sessions/use-undoable-changes';
import type { PlaySession } from '@/utils/play-sessions/play-session';

/** A sheet that edits the session's entries. */
export type EntrySheetRequest =
  | { type: 'totals' | 'hit' | 'current' | 'seat'; fieldName?: string }
  | { type: 'koyaku' | 'range'; counter: Counter }
  | { type: 'entry'; entryIndex: number };

export type CounterTabProps = {
  session: PlaySession;
  /** Its counters include the session's custom ones. */
  machine: SessionMachine;
  onChange: ChangeSession;
  onTap: (counter: Counter, step: 1 | -1) => void;
  onOpenSheet: (request: EntrySheetRequest) => void;
};

export function createEditRequest(counter: Counter): EntrySheetRequest {
  return counter.role === 'koyaku'
    ? { type: 'koyaku', counter }
    : { type: 'totals', fieldName: counter.role };
}
