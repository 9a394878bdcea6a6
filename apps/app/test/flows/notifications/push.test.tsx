import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildMission, renderCards } from '../../cards';
import { advanceTime } from '../../interactions';
import { buildPage, buildPost, buildReply, renderPost } from '../../posts';
import { AUTH_TOKEN } from '../../users';

async function pressPushToast(message, text, api) {
  const { adapters } = await renderCards({ path: 'sessions/new', api });
  act(() => adapters.push.emitMessage(message));
  fireEvent.press(await screen.findByText(text));
  await advanceTime();
}

it("registers the member's token", async () => {
  const { adapters } = await renderCards();
  expect(adapters.push.register).toHaveBeenLastCalledWith(AUTH_TOKEN);
});

it('opens the Cards tab from a missionDone toast', async () => {
  const { id, title } = buildMission();
  await pressPushToast({ type: 'missionDone', missionId: id, title }, 'Mission complete: Visit 3 halls');
  expect(await screen.findByText('Collection')).toBeOnTheScreen();
});

it('opens the post from a newReply toast', async () => {
  await pressPushToast(
    { type: 'newReply', postId: 'post', replyId: 'reply' },
    'Someone replied to your post',
    {
      'GET /posts/post': () => buildPost(),
    },
  );
  expect(await screen.findByText('First post')).toBeOnTheScreen();
});

async function receiveReply(path) {
  const replies = [];
  const getPost = () => buildPost({ replyCount: replies.length });
  const api = {
    'GET /posts': () => buildPage([getPost()]),
    'GET /posts/post': getPost,
    'GET /posts/post/replies': () => buildPage(replies),
  };
  const { adapters } = await renderPost({}, { path, api });
  await screen.findByText('First post');
  replies.push(buildReply());
  act(() => adapters.push.emitMessage({ type: 'newReply', postId: 'post', replyId: 'reply' }));
  await advanceTime();
}

it.each(['feed', 'posts/post'])('updates the reply count at %s on a newReply message', async (path) => {
  await receiveReply(path);
  expect(screen.getByRole('button', { name: 'Replies (1)' })).toBeOnTheScreen();
});

it('adds the reply of a newReply message to the open thread', async () => {
  await receiveReply('posts/post');
  expect(screen.getByText('First reply')).toBeOnTheScreen();
});
