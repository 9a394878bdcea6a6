import { useIsFocused, type StaticScreenProps } from '@react-navigation/native';
import { calculateBalance } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { MissingRecord } from '@/components/app/MissingRecord';
import { BreakOfferSheet } from '@/components/calm-chat/BreakOfferSheet';
import { ConflictBanner } from '@/components/play-sessions/ConflictBanner';
import { OversizedNotesProvider } from '@/components/play-sessions/OversizedNotesProvider';
import { CounterHeader } from '@/components/play-sessions/counter/CounterHeader';
import { CounterPanel } from '@/components/play-sessions/counter/CounterPanel';
import { KeepAwake } from '@/components/play-sessions/counter/KeepAwake';
import { PachinkoPanel } from '@/components/play-sessions/pachinko/PachinkoPanel';
import { Screen } from '@/components/ui';
import { usePlaySession } from '@/hooks/play-sessions/use-play-sessions';

export function PlaySessionScreen({ route }: StaticScreenProps<{ sessionId: string }>): ReactElement {
  const isFocused = useIsFocused();
  const { session, isLoading } = usePlaySession(route.params.sessionId);
  if (!session) return <MissingRecord isLoading={isLoading} />;

  return (
    <Screen>
      {isFocused && session.status === 'active' && <KeepAwake />}
      <CounterHeader session={session} />
      <ConflictBanner session={session} />
      <OversizedNotesProvider>
        {session.machineKind === 'pachinko' ? (
          <PachinkoPanel session={session} />
        ) : (
          <CounterPanel session={session} />
        )}
      </OversizedNotesProvider>
      {/* A new key remounts the sheet, so the loss limit is checked when the balance changes, not on each tap. */}
      {isFocused && <BreakOfferSheet key={calculateBalance(session).balanceYen} session={session} />}
    </Screen>
  );
}
