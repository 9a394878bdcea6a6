import { SocketRequestError } from './api-error';
import {
  createCalmReply,
  type CalmAcknowledgement,
  type CalmReply,
  type CalmRequest,
  type CalmTyping,
} from './generated/client';
import { getSocket } from './socket';

/**
 * The server emits `typing` as soon as it receives a message. If none arrives within this timeout, the connection is
 * treated as lost, without waiting for Socket.IO's heartbeat.
 */
const TYPING_TIMEOUT_MS = 4000;
const REPLY_TIMEOUT_MS = 30_000;

/** Resolves to undefined when the connection fails, and rejects when the server answers with an error. */
function requestOverSocket(request: CalmRequest): Promise<CalmReply | undefined> {
  const socket = getSocket();
  if (!socket.connected) return Promise.resolve(undefined);

  return new Promise((resolve, reject) => {
    let timer = setTimeout(handleConnectionFailure, TYPING_TIMEOUT_MS);

    function removeListeners(): void {
      clearTimeout(timer);
      socket.off('typing', handleTyping).off('reply', handleReply).off('disconnect', handleConnectionFailure);
    }

    function handleConnectionFailure(): void {
      removeListeners();
      resolve(undefined);
    }

    function handleTyping({ messageId }: CalmTyping): void {
      if (messageId !== request.id) return;
      clearTimeout(timer);
      timer = setTimeout(handleConnectionFailure, REPLY_TIMEOUT_MS);
    }

    function handleReply(reply: CalmReply): void {
      if (reply.messageId !== request.id) return;
      removeListeners();
      resolve(reply);
    }

    function handleAcknowledgement({ error }: CalmAcknowledgement): void {
      if (!error) return;
      removeListeners();
      reject(new SocketRequestError(error));
    }

    socket.on('typing', handleTyping).on('reply', handleReply).on('disconnect', handleConnectionFailure);
    socket.emit('message', request, handleAcknowledgement);
  });
}

/** Uses the socket, and repeats `request` over HTTP when the socket is down or drops before the reply. */
export async function requestCalmReply(request: CalmRequest): Promise<CalmReply> {
  return (await requestOverSocket(request)) ?? createCalmReply(request);
}
