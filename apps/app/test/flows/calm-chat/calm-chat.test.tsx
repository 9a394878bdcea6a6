import { act, screen } from '@testing-library/react-native';
import { createApiError } from '../../fake-api';
import { fakeSocket } from '../../fake-socket';
import { advanceTime, pressButton, setOnline, typeText } from '../../interactions';
import { renderApp } from '../../render-app';
import { renderSession } from '../../render-session';

const NOTICE_TITLE = 'You don’t have to face this alone';

async function renderChat(options) {
  const handleRequest = jest.fn(({ body }) => ({
    messageId: body.id,
    text: 'HTTP reply',
    needsSupport: false,
  }));
  await renderApp({
    path: 'calm',
    api: { 'POST /ai/calm': handleRequest, 'GET /ai-provider': () => ({ name: 'Sample AI' }) },
    ...options,
  });
  return handleRequest;
}

async function sendMessage(text) {
  await typeText('Write how you feel', text);
  await pressButton('Send');
}

function getSocketRequest() {
  return fakeSocket.emit.mock.lastCall[1];
}

async function receiveEvent(event, payload) {
  act(() => fakeSocket.receiveEvent(event, { messageId: getSocketRequest().id, ...payload }));
  await advanceTime();
}

function receiveReply(overrides) {
  return receiveEvent('reply', { text: 'Socket reply', needsSupport: false, ...overrides });
}

async function receiveError(code, details) {
  fakeSocket.emit.mock.lastCall[2]({ error: { code, message: code, details } });
  await advanceTime();
}

async function disconnectSocket() {
  act(() => fakeSocket.setReachable(false));
  await advanceTime();
}

describe('transports', () => {
  it('shows the typing indicator until the socket replies', async () => {
    await renderChat();
    await pressButton('I’m down big');
    await receiveEvent('typing');
    expect(screen.getByLabelText('The AI is typing')).toBeOnTheScreen();
    await receiveReply();
    expect(screen.getByText('Socket reply')).toBeOnTheScreen();
    expect(screen.queryByLabelText('The AI is typing')).toBeNull();
  });

  it('uses HTTP while the socket is disconnected', async () => {
    await renderChat();
    await disconnectSocket();
    await sendMessage('Hello');
    expect(screen.getByText('HTTP reply')).toBeOnTheScreen();
    expect(fakeSocket.emit).not.toHaveBeenCalled();
  });

  it('shows one message and one reply when the socket drops mid-reply', async () => {
    await renderChat();
    await sendMessage('Hello');
    await receiveEvent('typing');
    await disconnectSocket();
    await receiveReply();
    expect(screen.getAllByText(/^Hello$| reply$/).map(({ props }) => props.children)).toEqual([
      'Hello',
      'HTTP reply',
    ]);
  });

  it('falls back to HTTP when no typing event arrives', async () => {
    await renderChat();
    await sendMessage('Hello');
    await advanceTime(4000);
    expect(screen.getByText('HTTP reply')).toBeOnTheScreen();
  });

  it('waits for a slow reply after the typing event', async () => {
    const handleRequest = await renderChat();
    await sendMessage('Hello');
    await receiveEvent('typing');
    await advanceTime(10_000);
    expect(handleRequest).not.toHaveBeenCalled();
  });

  it('shows a socket error without repeating the request over HTTP', async () => {
    const handleRequest = await renderChat();
    await sendMessage('Hello');
    await receiveError('ai_daily_limit_reached');
    expect(screen.getByText(/AI limit is reached/)).toBeOnTheScreen();
    expect(handleRequest).not.toHaveBeenCalled();
  });

  it('retries a failed message without duplicating it', async () => {
    const handleRequest = await renderChat();
    handleRequest.mockRejectedValueOnce(createApiError(502, 'ai_unavailable'));
    await disconnectSocket();
    await sendMessage('Hello');
    await pressButton('Resend');
    expect(screen.getAllByText('Hello')).toHaveLength(1);
    expect(screen.getByText('HTTP reply')).toBeOnTheScreen();
  });

  it('stores a reply that arrives after the screen has closed', async () => {
    await renderChat();
    await sendMessage('Hello');
    await pressButton('Back');
    await receiveReply();
    await pressButton('Calm chat');
    expect(screen.getByText('Socket reply')).toBeOnTheScreen();
  });
});

describe('messages', () => {
  it('shows and sends the loss of the session that opened the chat', async () => {
    await renderSession({ investment: 10_000, payout: 460, lendingRate: 46, exchangeRate: 5.6 });
    await pressButton('Calm chat');
    await pressButton('I want to chase');
    expect(screen.getByText('-¥1,786')).toBeOnTheScreen();
    expect(getSocketRequest()).toMatchObject({ text: 'I want to chase', sessionLossYen: 1786, lang: 'en' });
  });

  it('sends the newest 12 history entries, oldest first', async () => {
    const messages = Array.from({ length: 8 }, (_, index) => ({
      id: `message-${index}`,
      text: `Message ${index}`,
      replyText: `Reply ${index}`,
      at: new Date(index * 1000).toISOString(),
      lang: 'en',
      needsSupport: false,
    }));
    await renderChat({ records: { 'guest/calm-messages': messages } });
    await sendMessage('Hello');
    expect(getSocketRequest().history.map(({ text }) => text)).toEqual(
      messages.slice(2).flatMap(({ text, replyText }) => [text, replyText]),
    );
  });

  it('blocks a message over 500 characters and names the limit', async () => {
    await renderChat();
    await typeText('Write how you feel', 'a'.repeat(501));
    expect(screen.getByText('The limit is 500 characters (now 501)')).toBeOnTheScreen();
    expect(screen.getByLabelText('Send')).toBeDisabled();
  });

  it('keeps unsent text when the screen closes', async () => {
    await renderChat();
    await typeText('Write how you feel', 'Unsent');
    await pressButton('Back');
    await pressButton('Calm chat');
    expect(screen.getByLabelText('Write how you feel')).toHaveDisplayValue('Unsent');
  });

  it('offers a retry after a restart interrupted the reply', async () => {
    await renderApp({ path: 'calm' });
    await sendMessage('Hello');
    screen.unmount();
    await renderApp({ path: 'calm' });
    await pressButton('Resend');
    await receiveReply();
    expect(screen.getByText('Socket reply')).toBeOnTheScreen();
  });

  it('clears the history and discards the pending reply', async () => {
    await renderChat();
    await sendMessage('Hello');
    await pressButton('Menu');
    await pressButton(/Clear history/);
    await pressButton('Delete');
    await receiveReply();
    screen.unmount();
    await renderChat();
    expect(screen.getByText('Take a moment')).toBeOnTheScreen();
  });
});

describe('a message without a reply', () => {
  const NO_CONSENT_OPTIONS = { records: { 'device/ai-consent': undefined } };

  it('gets the help lines offline, whatever it says', async () => {
    await renderApp({ path: 'calm' });
    await setOnline(false);
    await sendMessage('Hello');
    expect(screen.getByText(/0120-279-338/)).toBeOnTheScreen();
  });

  it.each(['ai_refused', 'ai_unavailable', 'rate_limited'])('gets the help lines after %s', async (code) => {
    await renderChat();
    await sendMessage('Hello');
    await receiveError(code);
    expect(screen.getByText(/0120-279-338/)).toBeOnTheScreen();
  });

  it('gets the help lines without consent, and is not sent', async () => {
    const handleRequest = await renderChat(NO_CONSENT_OPTIONS);
    await sendMessage('Hello');
    expect(screen.getByText(/0120-279-338/)).toBeOnTheScreen();
    expect([fakeSocket.emit.mock.calls, handleRequest.mock.calls]).toEqual([[], []]);
  });

  it('is sent once the user agrees', async () => {
    await renderChat(NO_CONSENT_OPTIONS);
    await sendMessage('Hello');
    await pressButton('Agree');
    expect(getSocketRequest()).toMatchObject({ text: 'Hello', installationId: 'device' });
  });

  it.each([
    [42, 'in 42 s.'],
    [61, 'in 2 minutes.'],
    [30_000, 'in about 9 hours.'],
  ])('states a wait of %i seconds as "%s"', async (retryAfterSeconds, expected) => {
    await renderChat();
    await sendMessage('Hello');
    await receiveError('rate_limited', { retryAfterSeconds });
    expect(screen.getByText(`Too many requests. Try again ${expected}`)).toBeOnTheScreen();
  });

  it('stays out of later history', async () => {
    await renderChat();
    await sendMessage('Refused');
    await receiveError('ai_refused');
    await sendMessage('Next');
    expect(getSocketRequest()).toMatchObject({ text: 'Next', history: [] });
  });

  it('can be resent after a later message was answered', async () => {
    await renderChat();
    await sendMessage('First');
    await receiveError('ai_timeout');
    await sendMessage('Second');
    await receiveReply();
    await pressButton('Resend');
    expect(getSocketRequest()).toMatchObject({ text: 'First', history: [] });
  });
});

describe('support notice', () => {
  it('appears before the reply to a matching message', async () => {
    await renderChat();
    await sendMessage('首を吊りたい');
    expect(screen.getByText(NOTICE_TITLE)).toBeOnTheScreen();
  });

  it.each([
    ['I am in debt', false, 1],
    ['My family knows nothing', true, 1],
    ['Bad day', false, 0],
  ])('for "%s" with needsSupport %s has a count of %i', async (text, needsSupport, expectedCount) => {
    await renderChat();
    await sendMessage(text);
    await receiveReply({ needsSupport });
    expect(screen.queryAllByText(NOTICE_TITLE)).toHaveLength(expectedCount);
  });
});
