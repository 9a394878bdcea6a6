import { PlaySessionScreen } from '@/screens/play-sessions/PlaySessionScreen';
import { buildPlaySession } from './play-sessions';
import { renderScreen } from './render-screen';

/** Renders the counter screen of a stored session, without the rest of the app. */
export async function renderCounter(overrides) {
  const session = buildPlaySession(overrides);
  await renderScreen(PlaySessionScreen, {
    params: { sessionId: session.id },
    records: { 'guest/play-sessions': [session] },
  });
  return session;
}
