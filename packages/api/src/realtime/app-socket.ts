import type { DefaultEventsMap, Socket } from 'socket.io';
import type { AuthUser } from '../access/auth-user.ts';

export type SocketData = {
  /** The member at the time of the handshake; undefined for a guest. */
  user: AuthUser | undefined;
  /** What `request.ip` would be for an HTTP request from the same client. */
  clientAddress: string;
};

export type AppSocket = Socket<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>;

export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}
