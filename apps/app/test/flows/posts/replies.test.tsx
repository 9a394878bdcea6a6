import { FlashList } from '@shopify/flash-list';
import { screen, waitFor } from '@testing-library/react-native';
import { createAccountApi, submitCode, submitEmail } from '../../account-api';
import { createApiError } from '../../fake-api';
import { advanceTime, pressButton, typeText } from '../../interactions';
import { buildPage, buildReply, createFailingHandler, MEMBER, renderPost } from '../../posts';

const SERVER_ERROR = createApiError(500, 'internal_error');

it('lists a sent reply', async () => {
  const replies = [];
  await renderPost(
    {},
    {
      api: {
        'POST /posts/post/replies': ({ body }) => replies.push(buildReply(body)),
        'GET /posts/post/replies': () => buildPage(replies),
      },
    },
  );
  await typeText('Write a reply', 'Good luck');
  await pressButton('Send');
  expect(await screen.findByText('Good luck')).toBeOnTheScreen();
});

it('keeps the id when the text is edited after a failure', async () => {
  const createReply = jest.fn(createFailingHandler(SERVER_ERROR));
  await renderPost({}, { api: { 'POST /posts/post/replies': createReply } });
  await typeText('Write a reply', 'Good luck');
  await pressButton('Send');
  await typeText('Write a reply', 'Good luck!');
  await pressButton('Send');
  expect(createReply.mock.calls[1][0].body.id).toBe(createReply.mock.calls[0][0].body.id);
});

it('says when the reply was posted before an edit', async () => {
  const createReply = createFailingHandler(createApiError(409, 'already_published'));
  await renderPost({}, { api: { 'POST /posts/post/replies': createReply } });
  await typeText('Write a reply', 'Good luck!');
  await pressButton('Send');
  expect(screen.getByText(/already posted before you edited it/)).toBeOnTheScreen();
});

it('loads every page up to a sent reply', async () => {
  const replies = Array.from({ length: 55 }, (_, index) => buildReply({ id: `reply-${index}` }));
  const listReplies = jest.fn(({ params: { cursor = 0 } }) =>
    buildPage(replies.slice(cursor, cursor + 20), cursor + 20 < replies.length ? cursor + 20 : null),
  );
  const createReply = ({ body }) => replies.push(buildReply(body));
  await renderPost(
    {},
    { api: { 'GET /posts/post/replies': listReplies, 'POST /posts/post/replies': createReply } },
  );
  await typeText('Write a reply', 'Good luck');
  await pressButton('Send');
  await waitFor(() =>
    expect(screen.UNSAFE_getAllByType(FlashList).at(-1).props.data.at(-1).text).toBe('Good luck'),
  );
});

it('asks before discarding an unsent reply', async () => {
  await renderPost();
  await typeText('Write a reply', 'Good luck');
  await pressButton('Back');
  expect(screen.getByText('Discard what you entered?')).toBeOnTheScreen();
  await pressButton('Discard');
  expect(screen.queryByText('First post')).toBeNull();
});

describe('after a 401', () => {
  const createReply = jest.fn();

  beforeEach(async () => {
    createReply.mockReset().mockRejectedValueOnce(createApiError(401, 'unauthorized'));
    await renderPost({}, { api: { ...createAccountApi().api, 'POST /posts/post/replies': createReply } });
    await typeText('Write a reply', 'Good luck');
    await pressButton('Send');
  });

  it('keeps the text', async () => {
    expect(await screen.findByLabelText('Write a reply')).toHaveDisplayValue('Good luck');
  });

  it('sends the reply once the member has signed in again', async () => {
    await pressButton('Send');
    await submitEmail();
    await submitCode();
    await advanceTime(1000);
    expect(createReply.mock.calls.map(([{ body }]) => body.text)).toEqual(['Good luck', 'Good luck']);
  });
});

it("deletes the member's own reply", async () => {
  const replies = [buildReply({ authorId: MEMBER.id })];
  await renderPost(
    {},
    {
      api: {
        'DELETE /posts/post/replies/reply': () => replies.pop(),
        'GET /posts/post/replies': () => buildPage(replies),
      },
    },
  );
  for (const name of ['Reply options', 'Delete', 'Delete']) await pressButton(name);
  expect(await screen.findByText(/No replies yet/)).toBeOnTheScreen();
});
