import { useNavigation } from '@react-navigation/native';
import type { PlaySession } from '@/utils/play-sessions/play-session';

/** Returns a function that opens the counter of an active session, and the summary of an ended one. */
export function useOpenSession(): (session: PlaySession) => void {
  const navigation = useNavigation();
  return ({ id: sessionId, status }) =>
    status === 'active'
      ? navigation.navigate('PlaySession', { sessionId })
      : navigation.navigate('PlaySessionSummary', { sessionId });
}
