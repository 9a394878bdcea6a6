import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { createApiError } from '../../fake-api';
import { advanceTime, pressButton } from '../../interactions';
import {
  buildPage,
  buildPost,
  buildReply,
  createFailingHandler,
  MEMBER,
  receiveEvent,
  renderPost,
  returnToForeground,
} from '../../posts';

const POST_HIDDEN_EVENT = { cause: 'hidden', postId: 'post' };
const PERSISTENCE_DELAY_MS = 2500;

async function renderFeed(api, posts = [buildPost()]) {
  await renderPost({}, { path: 'feed', api: { 'GET /posts': () => buildPage(posts), ...api } });
  await screen.findAllByText('First post');
}

async function readPersistedCache() {
  await advanceTime(PERSISTENCE_DELAY_MS);
  return AsyncStorage.getItem('query-cache');
}

describe('while connected', () => {
  it('removes a hidden post from the persisted cache', async () => {
    await renderFeed();
    expect(await readPersistedCache()).toContain('First post');
    await receiveEvent('content:removed', POST_HIDDEN_EVENT);
    expect(await readPersistedCache()).not.toContain('First post');
  });

  it.each([
    ['content:removed', POST_HIDDEN_EVENT],
    ['content:removed', { cause: 'deleted', postId: 'post' }],
    ['author:removed', { authorId: 'author' }],
  ])('removes a post from the feed on %s %j', async (event, payload) => {
    await renderFeed();
    await receiveEvent(event, payload);
    expect(screen.queryByText('First post')).toBeNull();
  });

  it('still shows a hidden post to its author', async () => {
    await renderFeed({}, [buildPost({ authorId: MEMBER.id })]);
    await receiveEvent('content:removed', POST_HIDDEN_EVENT);
    expect(screen.getByTestId('post-row')).toHaveTextContent(/First post.*Only you can see this/);
  });

  it("closes a hidden post's photo viewer when its row is recycled for another post", async () => {
    const posts = Array.from({ length: 20 }, (_, index) =>
      buildPost({ id: `post-${index}`, photos: [`/media/${index}`] }),
    );
    await renderFeed({}, posts);
    fireEvent.press(screen.getAllByLabelText('Photo 1')[0]);
    expect(screen.getByText('1 / 1')).toBeOnTheScreen();
    await receiveEvent('content:removed', { cause: 'hidden', postId: 'post-0' });
    expect(screen.queryByText('1 / 1')).toBeNull();
  });

  it('replaces an open post that is hidden', async () => {
    await renderPost();
    await receiveEvent('content:removed', POST_HIDDEN_EVENT);
    expect(screen.getByText('This post is unavailable')).toBeOnTheScreen();
  });

  it('removes a hidden reply and keeps its post', async () => {
    await renderPost({}, { api: { 'GET /posts/post/replies': () => buildPage([buildReply()]) } });
    await screen.findByText('First reply');
    await receiveEvent('content:removed', { ...POST_HIDDEN_EVENT, replyId: 'reply' });
    expect(screen.getByText(/^First/)).toHaveTextContent('First post');
  });
});

describe('in the foreground', () => {
  it('removes a post that the server no longer shows', async () => {
    await renderFeed({ 'GET /posts/states': () => buildPage([]) });
    await returnToForeground();
    expect(screen.queryByText('First post')).toBeNull();
  });

  it.each([
    ['the server still shows it', () => buildPage([{ id: 'post', state: 'visible' }])],
    ['the check fails', createFailingHandler(createApiError(503, 'service_unavailable'))],
  ])('keeps a post when %s', async (_condition, listPostStates) => {
    await renderFeed({ 'GET /posts/states': listPostStates });
    await returnToForeground();
    expect(screen.getByText('First post')).toBeOnTheScreen();
  });

  it('checks at most 100 posts in one request', async () => {
    const listPostStates = jest.fn(() => buildPage([]));
    const posts = Array.from({ length: 101 }, (_, index) => buildPost({ id: `post-${index}` }));
    await renderFeed({ 'GET /posts/states': listPostStates }, posts);
    await returnToForeground();
    expect(listPostStates.mock.calls.map(([{ params }]) => params.postIds.split(',').length)).toEqual([
      100, 1,
    ]);
  });
});

it('removes a post whose like is answered with not_found', async () => {
  await renderFeed({ 'POST /posts/post/like': createFailingHandler(createApiError(404, 'not_found')) });
  await pressButton(/^Like/);
  expect(screen.queryByText('First post')).toBeNull();
});
