import { getSocket } from '@/api/socket';
import { fakeSocket } from '../../test/fake-socket';
import { devicePush } from './push';

it('sends the registered token on the handshake', () => {
  getSocket().connect();

  devicePush.register('registered-token');

  expect(fakeSocket.handshakeAuth).toEqual({ token: 'registered-token' });
});

it('passes push events to a listener until it is removed', () => {
  const listener = jest.fn();
  const removeListener = devicePush.onMessage(listener);

  fakeSocket.receiveEvent('push', { type: 'newReply', postId: 'first' });
  removeListener();
  fakeSocket.receiveEvent('push', { type: 'newReply', postId: 'second' });

  expect(listener.mock.calls).toEqual([[{ type: 'newReply', postId: 'first' }]]);
});
