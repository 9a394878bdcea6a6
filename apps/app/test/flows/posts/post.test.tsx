import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { createApiError } from '../../fake-api';
import { advanceTime, pressButton } from '../../interactions';
import { buildPage, buildPost, createFailingHandler, MEMBER, renderPost } from '../../posts';
import { AUTH_TOKEN } from '../../users';

const SERVER_ERROR = createApiError(500, 'internal_error');
const FEED_API = { 'GET /posts': () => buildPage([buildPost()]) };

describe('likes', () => {
  const RESPONSE_DELAY_MS = 2000;

  async function tapLike(tapCount) {
    const requests = [];
    const createHandler = (isLiked) => () => {
      requests.push(isLiked);
      return new Promise((resolve) =>
        setTimeout(resolve, RESPONSE_DELAY_MS, { isLiked, likeCount: 10 + Number(isLiked) }),
      );
    };
    await renderPost(
      {},
      {
        api: {
          'POST /posts/post/like': createHandler(true),
          'DELETE /posts/post/like': createHandler(false),
        },
      },
    );
    for (let index = 0; index < tapCount; index += 1) await pressButton(/^Like/);
    return requests;
  }

  it('shows a like before the server answers', async () => {
    await tapLike(1);
    expect(screen.getByRole('button', { name: 'Like (4)' })).toBeSelected();
    await advanceTime(RESPONSE_DELAY_MS);
  });

  it.each([
    [4, [true, false], 'Like (10)'],
    [5, [true], 'Like (11)'],
  ])('ends in the state of the last of %i rapid taps', async (tapCount, expectedRequests, name) => {
    const requests = await tapLike(tapCount);
    await advanceTime(2 * RESPONSE_DELAY_MS);
    expect(requests).toEqual(expectedRequests);
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('reverts after a failure', async () => {
    await renderPost({}, { api: { 'POST /posts/post/like': createFailingHandler(SERVER_ERROR) } });
    await pressButton(/^Like/);
    expect(screen.getByRole('button', { name: 'Like (3)' })).not.toBeSelected();
  });
});

it("shares a link to the post's web page", async () => {
  const { adapters } = await renderPost();
  await pressButton('Share');
  expect(adapters.sharing.shareLink).toHaveBeenCalledWith(
    expect.stringMatching(/\/posts\/post\/page\?lang=en$/),
    'First post',
  );
});

it("translates into the app's language", async () => {
  await renderPost(
    { text: '満席' },
    { api: { 'POST /ai/translate': ({ body }) => ({ text: `${body.lang}: ${body.text}` }) } },
  );
  await pressButton('Translate with AI');
  expect(await screen.findByText('en: 満席')).toBeOnTheScreen();
});

it('opens the viewer at the pressed photo', async () => {
  await renderPost({ photos: ['/media/a', '/media/b'] });
  await pressButton('Photo 2');
  expect(screen.getByText('2 / 2')).toBeOnTheScreen();
});

it("requests a hidden post's photo with the token", async () => {
  await renderPost({ photos: ['/media/a'], state: 'hidden' });
  expect(screen.UNSAFE_getByType(Image).props.source.headers).toEqual({
    Authorization: `Bearer ${AUTH_TOKEN}`,
  });
});

it('names the basis of a play report', async () => {
  const playReport = {
    games: 3000,
    big: 12,
    reg: 10,
    probs: [0, 0, 0.3, 0.7, 0, 0],
    verdict: 'keep',
    basis: 'uniform',
  };
  await renderPost({ modelId: 'my-juggler-v', playReport });
  expect(screen.getByText(/Setting mix: All equal/)).toBeOnTheScreen();
});

it('reports with the chosen reason', async () => {
  const createReport = jest.fn();
  await renderPost({}, { api: { 'POST /reports': createReport } });
  await pressButton('Menu');
  await pressButton('Report');
  await pressButton('Harassment', 'radio');
  await pressButton('Send report');
  expect(createReport.mock.lastCall[0].body).toEqual({ postId: 'post', reason: 'harassment' });
});

it('asks a guest to sign in before a report', async () => {
  await renderPost({}, { user: undefined });
  await pressButton('Menu');
  await pressButton('Report');
  expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
});

it("removes a blocked author's posts from the feed", async () => {
  await renderPost(
    {},
    { path: 'feed', api: { ...FEED_API, 'POST /reports': jest.fn(), 'PUT /me/blocks/author': jest.fn() } },
  );
  for (const name of [/^Replies/, 'Menu', 'Block user', 'Block user']) await pressButton(name);
  expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
});

it('removes a deleted post from the feed', async () => {
  await renderPost(
    { authorId: MEMBER.id },
    { path: 'feed', api: { ...FEED_API, 'DELETE /posts/post': jest.fn() } },
  );
  for (const name of [/^Replies/, 'Menu', 'Delete', 'Delete']) await pressButton(name);
  expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
});

it('replaces a cached post that has since been hidden', async () => {
  await renderPost(
    {},
    {
      path: 'feed',
      api: { ...FEED_API, 'GET /posts/post': createFailingHandler(createApiError(404, 'not_found')) },
    },
  );
  await pressButton(/^Replies/);
  expect(await screen.findByText('This post is unavailable')).toBeOnTheScreen();
});
