import { buildPlaySession } from './play-sessions';
import { renderApp } from './render-app';

/** Starts the app on the counter screen of a stored session. */
export async function renderSession(overrides, options) {
  const session = buildPlaySession(overrides);
  return {
    session,
    ...(await renderApp({
      path: `sessions/${session.id}`,
      records: { 'guest/play-sessions': [session] },
      ...options,
    })),
  };
}
