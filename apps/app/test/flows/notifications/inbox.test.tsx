import { act, screen } from '@testing-library/react-native';
import { buildMission } from '../../cards';
import { advanceTime, pressButton } from '../../interactions';
import { buildPage, buildReply, receiveEvent, renderPost, returnToForeground } from '../../posts';

const DECISION = { type: 'suggestionDecided', suggestionId: '1', hallId: null, hallName: 'Sample Hall' };

function buildNotification(overrides) {
  const { id: replyId, postId, authorId, authorName, text, createdAt } = buildReply();
  return {
    id: '1',
    message: { type: 'newReply', postId, replyId },
    reply: { authorId, authorName, text },
    isRead: false,
    createdAt,
    ...overrides,
  };
}

async function renderInbox(notifications, path = 'inbox') {
  const api = {
    'GET /me/notifications': () => buildPage(notifications),
    'POST /me/notifications/read': jest.fn(() => {
      notifications = notifications.map((notification) => ({ ...notification, isRead: true }));
    }),
    'GET /posts/post/replies': () => buildPage([buildReply()]),
  };
  const { adapters } = await renderPost({}, { path, api });
  await advanceTime();
  return { api, adapters };
}

describe('the Feed tab', () => {
  it('counts the unread notifications', async () => {
    await renderInbox([buildNotification({ id: '2' }), buildNotification({ isRead: true })], 'more');
    expect(await screen.findByLabelText('Feed, 1 unread')).toBeOnTheScreen();
  });

  it.each([
    ['in the foreground', returnToForeground],
    ['on a push message', ({ push }) => act(() => push.emitMessage(buildNotification().message))],
  ])('loads a new notification %s', async (_trigger, triggerRefresh) => {
    const notifications = [];
    const { adapters } = await renderInbox(notifications, 'more');
    await returnToForeground();
    notifications.push(buildNotification());
    await triggerRefresh(adapters);
    expect(await screen.findByLabelText('Feed, 1 unread')).toBeOnTheScreen();
  });

  it('has no badge once the inbox was opened', async () => {
    await renderInbox([buildNotification()], 'feed');
    await pressButton('Inbox, 1 unread');
    await advanceTime();
    await pressButton('Back');
    expect(await screen.findByLabelText('Feed')).toBeOnTheScreen();
  });
});

it('marks everything up to the newest notification as read', async () => {
  const { api } = await renderInbox([buildNotification({ id: '10' }), buildNotification({ id: '9' })]);
  expect(api['POST /me/notifications/read'].mock.lastCall[0].body).toEqual({ lastReadId: '10' });
});

it('labels what was unread as new during the visit', async () => {
  await renderInbox([buildNotification({ id: '2' }), buildNotification({ isRead: true })]);
  expect(screen.getAllByText('New')).toHaveLength(1);
});

it('opens the thread at the reply', async () => {
  await renderInbox([buildNotification()]);
  await pressButton(/Reader replied/);
  expect(await screen.findByTestId('reply-highlight')).toBeOnTheScreen();
});

it.each([
  [
    'Mission complete: Visit 3 halls',
    { type: 'missionDone', missionId: 'mission', title: buildMission().title },
  ],
  ['Your suggestion for Sample Hall was approved', { ...DECISION, decision: 'approved' }],
  ['Your suggestion for Sample Hall was declined', { ...DECISION, decision: 'rejected' }],
])('shows "%s"', async (expectedText, message) => {
  await renderInbox([buildNotification({ message, reply: null })]);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('removes the notification of a reply that is hidden', async () => {
  await renderInbox([buildNotification()]);
  await receiveEvent('content:removed', { cause: 'hidden', postId: 'post', replyId: 'reply' });
  expect(screen.getByText('Nothing in your inbox')).toBeOnTheScreen();
});
