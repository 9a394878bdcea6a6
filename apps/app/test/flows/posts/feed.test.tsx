import { FlashList } from '@shopify/flash-list';
import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { useFavoriteHallIds } from '@/hooks/halls/use-favorite-halls';
import { createApiError } from '../../fake-api';
import { fakeSocket } from '../../fake-socket';
import { advanceTime, pressButton, setOnline, typeText } from '../../interactions';
import { buildPage, buildPost, MEMBER, receiveEvent } from '../../posts';
import { renderApp } from '../../render-app';

jest.mock('@/hooks/halls/use-favorite-halls', () => ({
  ...jest.requireActual('@/hooks/halls/use-favorite-halls'),
  useFavoriteHallIds: jest.fn(),
}));

beforeEach(() => useFavoriteHallIds.mockReturnValue([]));

const NEWER_POST = buildPost({ id: 'newer', text: 'Newer post', createdAt: '2026-01-08T04:00:00.000Z' });

async function renderFeed(listPosts = jest.fn(() => buildPage([buildPost()])), { api, ...options } = {}) {
  await renderApp({ path: 'feed', api: { 'GET /posts': listPosts, ...api }, ...options });
  return listPosts;
}

function receiveNewPostEvent(overrides) {
  const { id, authorId, hallId, modelId, tag } = NEWER_POST;
  return receiveEvent('post:new', { id, authorId, hallId, modelId, tag, ...overrides });
}

it('sends a hashtag as its tag', async () => {
  const listPosts = await renderFeed();
  await typeText('Search by hall or model', '#抽選');
  await advanceTime(300);
  await advanceTime();
  expect(listPosts.mock.lastCall[0].params).toEqual({ tag: 'lottery' });
});

it('sends the search text and the tag', async () => {
  const listPosts = await renderFeed();
  await typeText('Search by hall or model', ' 新宿 ');
  await advanceTime(300);
  await pressButton('Lottery', 'tab');
  expect(listPosts.mock.lastCall[0].params).toEqual({ q: '新宿', tag: 'lottery' });
});

it('returns to every post from a filter without matches', async () => {
  await renderFeed(({ params }) => buildPage(params.tag ? [] : [buildPost()]));
  await pressButton('Lottery', 'tab');
  await pressButton('Show all posts');
  expect(screen.getByText('First post')).toBeOnTheScreen();
});

it('appends the next page at the end of the list', async () => {
  await renderFeed(({ params }) =>
    params.cursor === '7' ? buildPage([buildPost()]) : buildPage([NEWER_POST], '7'),
  );
  act(() => screen.UNSAFE_getByType(FlashList).props.onEndReached());
  await advanceTime();
  expect(screen.getAllByText(/(Newer|First) post/).map(({ props }) => props.children)).toEqual([
    'Newer post',
    'First post',
  ]);
});

it('loads newer posts on pull to refresh', async () => {
  (await renderFeed()).mockReturnValue(buildPage([NEWER_POST]));
  act(() => void screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  expect(await screen.findByText('Newer post')).toBeOnTheScreen();
});

it('defers a new post until the pill is pressed', async () => {
  (await renderFeed()).mockReturnValue(buildPage([NEWER_POST, buildPost()]));
  await receiveNewPostEvent();
  expect(screen.queryByText('Newer post')).toBeNull();
  await pressButton('New posts');
  expect(await screen.findByText('Newer post')).toBeOnTheScreen();
});

it('shows the pill without a request', async () => {
  const listPosts = (await renderFeed()).mockClear();
  await receiveNewPostEvent();
  expect(screen.getByText('New posts')).toBeOnTheScreen();
  expect(listPosts).not.toHaveBeenCalled();
});

it("shows no pill for a blocked author's post", async () => {
  const blockedUsers = [{ id: 'blocked', displayName: 'Blocked' }];
  await renderFeed(undefined, { user: MEMBER, api: { 'GET /me/blocks': () => buildPage(blockedUsers) } });
  await receiveNewPostEvent({ authorId: 'blocked' });
  expect(screen.queryByText('New posts')).toBeNull();
});

it('shows no pill for a post with another tag', async () => {
  await renderFeed();
  await pressButton('Lottery', 'tab');
  await receiveNewPostEvent();
  expect(screen.queryByText('New posts')).toBeNull();
});

it('removes the pill when the new post is deleted', async () => {
  await renderFeed();
  await receiveNewPostEvent();
  await receiveEvent('content:removed', { cause: 'deleted', postId: NEWER_POST.id });
  expect(screen.queryByText('New posts')).toBeNull();
});

it('shows the pill for a post made while the socket was down', async () => {
  (await renderFeed()).mockReturnValue(buildPage([NEWER_POST]));
  act(() => fakeSocket.setReachable(false));
  act(() => fakeSocket.setReachable(true));
  expect(await screen.findByText('New posts')).toBeOnTheScreen();
});

it('retries after a failure', async () => {
  const listPosts = await renderFeed(jest.fn().mockRejectedValue(createApiError(429, 'rate_limited')));
  listPosts.mockResolvedValue(buildPage([buildPost()]));
  await pressButton('Try again');
  expect(await screen.findByText('First post')).toBeOnTheScreen();
});

it('keeps the posts while offline', async () => {
  await renderFeed();
  await setOnline(false);
  expect(screen.getByText('First post')).toBeOnTheScreen();
});

it('advances the age of a post', async () => {
  await renderFeed(() => buildPage([buildPost({ createdAt: new Date(Date.now() - 150_000).toISOString() })]));
  await advanceTime(60_000);
  expect(screen.getByText('3m')).toBeOnTheScreen();
});

it.each(['Compose', 'Like (3)'])('asks a guest to sign in on %s', async (buttonName) => {
  await renderFeed();
  await pressButton(buttonName);
  expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
});

it('marks a hidden post in My posts', async () => {
  await renderApp({
    path: 'my-posts',
    user: MEMBER,
    api: { 'GET /me/posts': () => buildPage([buildPost({ state: 'hidden' })]) },
  });
  expect(await screen.findByText(/Only you can see this/)).toBeOnTheScreen();
});

it.each([
  [{ drawnNumber: 148, entrantCount: 320 }, /drawNo\. 148\/ 320 entrants/],
  [{ drawnNumber: 148, entrantCount: null }, /drawNo\. 148[^/]/],
  [{ drawnNumber: null, entrantCount: 320 }, /draw320 entrants/],
])('shows the lottery %j as a card', async (lottery, expectedText) => {
  await renderFeed(() => buildPage([buildPost({ tag: 'lottery', lottery })]));
  expect(screen.getByTestId('post-row')).toHaveTextContent(expectedText);
});

it("clears a member's search when the token is rejected", async () => {
  const api = { 'POST /posts/post/like': () => Promise.reject(createApiError(401, 'unauthorized')) };
  await renderFeed(undefined, { user: MEMBER, api });
  await typeText('Search by hall or model', '新宿');
  await pressButton(/^Like/);
  expect(await screen.findByLabelText('Search by hall or model')).toHaveDisplayValue('');
});

describe('the favourites filter', () => {
  async function renderFavorites(hallIds) {
    useFavoriteHallIds.mockReturnValue(hallIds);
    const listPosts = await renderFeed();
    await pressButton('Favourites');
    return listPosts;
  }

  it('combines the favourite halls with the tag', async () => {
    const listPosts = await renderFavorites(['first', 'second']);
    await pressButton('Lottery', 'tab');
    expect(listPosts.mock.lastCall[0].params).toEqual({ halls: 'first,second', tag: 'lottery' });
  });

  it('says how to add a favourite when there is none', async () => {
    await renderFavorites([]);
    expect(screen.getByText('No favourite halls yet')).toBeOnTheScreen();
  });

  it.each([
    ['first', 1],
    ['other', 0],
  ])('for a new post at hall (%s), shows %i pill', async (hallId, expectedCount) => {
    await renderFavorites(['first']);
    await receiveNewPostEvent({ hallId });
    expect(screen.queryAllByText('New posts')).toHaveLength(expectedCount);
  });
});
