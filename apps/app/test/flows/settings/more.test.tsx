import { fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { FLUSH_DELAY_MS, trackRenderError } from '@/stores/settings/tracking';
import { advanceTime, pressButton } from '../../interactions';
import { renderApp } from '../../render-app';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

it.each([
  ['member', 0],
  ['moderator', 1],
])('shows a %s %i Moderation rows', async (role, expectedCount) => {
  await renderApp({ path: 'more', user: { role } });
  expect(screen.queryAllByRole('button', { name: 'Moderation' })).toHaveLength(expectedCount);
});

it.each([
  'Saved images',
  'My posts',
  'Blocked users',
  'Moderation',
  'Calm chat',
  'Help lines',
  'Privacy',
  'Licences and data sources',
])('opens %s', async (name) => {
  await renderApp({ path: 'more', user: { role: 'moderator' } });
  await pressButton(name);
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

it("writes to the server's contact address", async () => {
  await renderApp({ path: 'more', api: { 'GET /contact': () => ({ email: 'help@example.com' }) } });
  await pressButton('Contact us');
  await pressButton('Write an email');
  expect(openURL).toHaveBeenCalledWith(expect.stringMatching(/^mailto:help@example\.com\?/));
});

describe('a saved image', () => {
  let adapters;

  beforeEach(async () => {
    const image = {
      id: 'a',
      fileName: 'a.png',
      title: 'My Juggler V',
      createdAt: '2027-01-08T03:00:00.000Z',
    };
    ({ adapters } = await renderApp({ path: 'saved-images', records: { 'guest/saved-images': [image] } }));
    await pressButton(/My Juggler V/);
  });

  it('is shared', async () => {
    await pressButton('Share');
    expect(adapters.sharing.shareImage).toHaveBeenCalledWith('file:///documents/a.png', 'My Juggler V');
  });

  it('is deleted with its file after confirmation', async () => {
    await pressButton('Delete');
    await pressButton('Delete');
    expect(screen.getByText('No saved images yet')).toBeOnTheScreen();
    expect(adapters.files.deleteFile).toHaveBeenCalledWith('a.png');
  });
});

describe('tracking', () => {
  let sentEvents;

  const setTracking = (isAllowed) =>
    fireEvent(screen.getByLabelText('Share usage and error reports'), 'valueChange', isAllowed);

  beforeEach(async () => {
    sentEvents = [];
    await renderApp({
      path: 'more',
      api: {
        'GET /ai-provider': () => ({ name: 'Sample AI' }),
        'POST /events': ({ body }) => sentEvents.push(...body.events),
      },
    });
    await pressButton('Privacy');
  });

  it('sends nothing by default', async () => {
    trackRenderError(new Error('failed'));
    await advanceTime(FLUSH_DELAY_MS);
    expect(sentEvents).toEqual([]);
  });

  it('sends only the screen views that follow the consent', async () => {
    setTracking(true);
    await pressButton('Back');
    await advanceTime(FLUSH_DELAY_MS);
    expect(sentEvents).toMatchObject([{ type: 'screen_view', name: 'MoreMenu' }]);
  });

  it('drops queued events when it is turned off', async () => {
    setTracking(true);
    await pressButton('Back');
    await pressButton('Privacy');
    setTracking(false);
    await advanceTime(FLUSH_DELAY_MS);
    expect(sentEvents).toEqual([]);
  });

  it('sends a failed request', async () => {
    setTracking(true);
    await pressButton('Back');
    await pressButton('Contact us');
    await advanceTime(FLUSH_DELAY_MS);
    expect(sentEvents).toContainEqual(
      expect.objectContaining({ type: 'request_error', name: 'errors.network' }),
    );
  });

  it('sends a render error without its message', async () => {
    setTracking(true);
    trackRenderError(new TypeError('private note'));
    await advanceTime();
    expect(sentEvents).toMatchObject([
      { name: 'TypeError', stack: expect.not.stringContaining('private note') },
    ]);
  });
});
