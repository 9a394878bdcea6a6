import { createContext, use } from 'react';

export type NoteName = 'machineNotes' | 'hallNotes';

/** Typed notes that exceed MAX_NOTE_LENGTH and are therefore not saved. */
export type OversizedNotes = Partial<Record<NoteName, string>>;

type OversizedNotesState = [OversizedNotes, (notes: OversizedNotes) => void];

export const OversizedNotesContext = createContext<OversizedNotesState | null>(null);

export function useOversizedNotes(): OversizedNotesState {
  const state = use(OversizedNotesContext);
  if (!state) throw new Error('useOversizedNotes requires an OversizedNotesProvider');
  return state;
}
