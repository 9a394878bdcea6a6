import { useIsFocused, type StaticScreenProps } from '@react-navigation/native';
import { calculateBalance } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { MissingRecord } from '@/components/app/MissingRecord';
import { BreakOfferSheet } from '@/components/calm-chat/BreakOfferSheet';
import { SessionSummary } from '@/components/play-sessions/summary/SessionSummary';
import { Screen } from '@/components/ui';
import { usePlaySession } from '@/hooks/play-sessions/use-play-sessions';

export function PlaySessionSummaryScreen({ route }: StaticScreenProps<{ sessionId: string }>): ReactElement {
  const isFocused = useIsFocused();
  const { session, isLoading } = usePlaySession(route.params.sessionId);
  if (!session) return <MissingRecord isLoading={isLoading} />;

  // Behind the counter of a resumed session, the summary would otherwise render again on every tap.
  const isBehindCounter = !isFocused && session.status === 'active';
  return (
    <Screen hasGlow>
      {!isBehindCounter && <SessionSummary session={session} />}
      {isFocused && <BreakOfferSheet key={calculateBalance(session).balanceYen} session={session} />}
    </Screen>
  );
}
