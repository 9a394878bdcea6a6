import { screen } from '@testing-library/react-native';
import { BlockedUsersScreen } from '@/screens/moderation/BlockedUsersScreen';
import { ModerationScreen } from '@/screens/moderation/ModerationScreen';
import { pressButton } from '../../interactions';
import { buildPage, buildReply, MEMBER } from '../../posts';
import { renderScreen } from '../../render-screen';

const TARGET = { postId: 'post', replyId: 'reply' };

async function renderQueue(role = 'moderator') {
  const queue = [buildReply({ ...TARGET, photos: [], reasons: [{ reason: 'spam', reportCount: 2 }] })];
  const api = {
    'GET /moderation/reports': () => buildPage(queue),
    'POST /moderation/hide': jest.fn(() => queue.pop()),
    'POST /moderation/dismiss': jest.fn(() => queue.pop()),
  };
  await renderScreen(ModerationScreen, { user: { ...MEMBER, role }, api });
  return api;
}

it('shows the reported content and its reasons', async () => {
  await renderQueue();
  expect(await screen.findByTestId('reported-content')).toHaveTextContent(/First reply.*Spam or scam ×2/);
});

it.each([
  ['hide', ['Hide', 'Hide']],
  ['dismiss', ['Dismiss']],
])('removes the entry after %s', async (decision, buttonNames) => {
  const api = await renderQueue();
  for (const name of buttonNames) await pressButton(name);
  expect(await screen.findByText('No open reports')).toBeOnTheScreen();
  expect(api[`POST /moderation/${decision}`].mock.lastCall[0].body).toEqual(TARGET);
});

it('shows a member no queue', async () => {
  await renderQueue('member');
  expect(screen.getByText('This screen is for moderators')).toBeOnTheScreen();
});

it('unblocks a user', async () => {
  const users = [{ id: 'author', displayName: 'Author' }];
  await renderScreen(BlockedUsersScreen, {
    user: MEMBER,
    api: { 'GET /me/blocks': () => buildPage(users), 'DELETE /me/blocks/author': () => users.pop() },
  });
  await pressButton('Unblock');
  expect(await screen.findByText('You have not blocked anyone')).toBeOnTheScreen();
});
