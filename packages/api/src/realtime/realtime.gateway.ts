import proxyAddr from '@fastify/proxy-addr';
import { Inject, Logger } from '@nestjs/common';
import {
  WebSocketGateway,
  WebSocketServer,
  type OnGatewayConnection,
  type OnGatewayInit,
} from '@nestjs/websockets';
import type { Server } from 'socket.io';
import { AuthTokensService } from '../access/auth-tokens.service.ts';
import { SERVER_CONFIG, type ServerConfig } from '../config/config.ts';
import { getUserRoom, type AppSocket, type SocketData } from './app-socket.ts';

/** Identifies every socket before any gateway receives its events. */
@WebSocketGateway()
export class RealtimeGateway implements OnGatewayInit, OnGatewayConnection {
  private readonly logger = new Logger(RealtimeGateway.name);
  private readonly trustedProxies: string[];

  @WebSocketServer() server!: Server;

  constructor(
    @Inject(SERVER_CONFIG) config: ServerConfig,
    private readonly authTokensService: AuthTokensService,
  ) {
    this.trustedProxies = config.TRUST_PROXY?.split(',').map((address) => address.trim()) ?? [];
  }

  afterInit(server: Server): void {
    server.use((socket, next) => void this.completeHandshake(socket, next));
  }

  private async completeHandshake(socket: AppSocket, next: () => void): Promise<void> {
    try {
      socket.data = await this.identifyClient(socket);
      next();
    } catch (error) {
      this.logger.warn(`Handshake failed: ${(error as Error).message}`);
      // A client retries after a closed transport, but not after next(error).
      socket.conn.close();
    }
  }

  async handleConnection(socket: AppSocket): Promise<void> {
    if (socket.data.user) await socket.join(getUserRoom(socket.data.user.id));
  }

  /** A missing, revoked or expired token makes the client a guest. */
  private async identifyClient(socket: AppSocket): Promise<SocketData> {
    const token: unknown = socket.handshake.auth.token;
    return {
      clientAddress: proxyAddr(socket.request, this.trustedProxies),
      user: typeof token === 'string' ? await this.authTokensService.findUserByToken(token) : undefined,
    };
  }
}
