import { FlashList } from '@shopify/flash-list';
import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createApiError } from '../../fake-api';
import { fakeSocket } from '../../fake-socket';
import { advanceTime, pressButton, setOnline, typeText } from '../../interactions';
import { buildPage, buildPost, MEMBER } from '../../posts';
import { renderApp } from '../../render-app';

const NEWER_POST = buildPost({ id: 'newer', text: 'Newer post', createdAt: '2026-01-08T04:00:00.000Z' });

async function renderFeed(listPosts = jest.fn(() => buildPage([buildPost()]))) {
  await renderApp({ path: 'feed', api: { 'GET /posts': listPosts } });
  return listPosts;
}

async function announcePost() {
  act(() => fakeSocket.receiveEvent('post:new', { id: NEWER_POST.id, tag: 'other' }));
  await advanceTime();
}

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
  await announcePost();
  expect(screen.queryByText('Newer post')).toBeNull();
  await pressButton('New posts');
  expect(await screen.findByText('Newer post')).toBeOnTheScreen();
});

it('shows no pill for a post that the viewer cannot see', async () => {
  await renderFeed();
  await announcePost();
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
