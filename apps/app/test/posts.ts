import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { RESUME_DELAY_MS } from '@/hooks/use-resume-effect';
import { fakeSocket } from './fake-socket';
import { advanceTime } from './interactions';
import { renderApp } from './render-app';

export const MEMBER = { id: 'member', displayName: 'Member' };

export function buildPost(overrides = {}) {
  return {
    id: 'post',
    authorId: 'author',
    authorName: 'Author',
    text: 'First post',
    photos: [],
    hallId: null,
    hallName: null,
    modelId: null,
    tag: 'other',
    playReport: null,
    lottery: null,
    likeCount: 3,
    replyCount: 0,
    isLiked: false,
    state: 'visible',
    createdAt: '2026-01-08T03:00:00.000Z',
    ...overrides,
  };
}

export function buildReply(overrides = {}) {
  const { state, createdAt } = buildPost();
  return {
    id: 'reply',
    postId: 'post',
    authorId: 'reader',
    authorName: 'Reader',
    text: 'First reply',
    state,
    createdAt,
    ...overrides,
  };
}

export function buildPage(items, nextCursor = null) {
  return { items: [...items], nextCursor };
}

/** Starts the app on a post's screen, as MEMBER unless `options.user` is given. */
export function renderPost(overrides, { api, ...options } = {}) {
  return renderApp({
    path: 'posts/post',
    user: MEMBER,
    api: {
      'GET /posts/post': () => buildPost(overrides),
      'GET /posts/post/replies': () => buildPage([]),
      ...api,
    },
    ...options,
  });
}

/** Returns a request handler that fails with `error`. */
export function createFailingHandler(error) {
  return () => Promise.reject(error);
}

export async function receiveEvent(event, payload) {
  act(() => fakeSocket.receiveEvent(event, payload));
  await advanceTime();
}

export async function returnToForeground() {
  act(() => focusManager.setFocused(false));
  act(() => focusManager.setFocused(true));
  await advanceTime(RESUME_DELAY_MS);
  await advanceTime();
}
