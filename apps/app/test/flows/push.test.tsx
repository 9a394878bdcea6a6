import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildMission, renderCards } from '../cards';
import { advanceTime } from '../render-app';
import { AUTH_TOKEN } from '../users';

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
  const getPost = jest.fn(() => new Promise(() => {}));
  await pressPushToast({ type: 'newReply', postId: 'post' }, 'Someone replied to your post', {
    'GET /posts/post': getPost,
  });
  expect(getPost).toHaveBeenCalled();
});
