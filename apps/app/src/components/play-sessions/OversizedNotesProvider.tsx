import { useState, type ReactElement, type ReactNode } from 'react';
import { DiscardInputGuard } from '@/components/ui';
import { OversizedNotesContext, type OversizedNotes } from '@/hooks/play-sessions/use-oversized-notes';

type OversizedNotesProviderProps = { children: ReactNode };

/** Keeps unsaved notes while their tab is unmounted, and asks before the screen is left. */
export function OversizedNotesProvider({ children }: OversizedNotesProviderProps): ReactElement {
  const [notes, setNotes] = useState<OversizedNotes>({});
  return (
    <OversizedNotesContext value={[notes, setNotes]}>
      {children}
      <DiscardInputGuard hasInput={Object.values(notes).some(Boolean)} />
    </OversizedNotesContext>
  );
}
