import { Injectable } from '@nestjs/common';
import { getUserRoom } from './app-socket.ts';
import { RealtimeGateway } from './realtime.gateway.ts';

/** Reaches the sockets of every server instance. An event is not stored for clients that are disconnected. */
@Injectable()
export class RealtimeService {
  constructor(private readonly gateway: RealtimeGateway) {}

  emitToAll(event: string, payload: object): void {
    this.gateway.server.emit(event, payload);
  }

  emitToUser(userId: string, event: string, payload: object): void {
    this.gateway.server.to(getUserRoom(userId)).emit(event, payload);
  }

  disconnectUser(userId: string): void {
    this.gateway.server.in(getUserRoom(userId)).disconnectSockets(true);
  }
}
