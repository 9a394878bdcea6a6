import { UseFilters } from '@nestjs/common';
import { ConnectedSocket, MessageBody, SubscribeMessage, WebSocketGateway } from '@nestjs/websockets';
import { createCaller } from '../rate-limits/caller.ts';
import type { AppSocket } from '../realtime/app-socket.ts';
import { GatewayExceptionFilter } from '../realtime/gateway-exception.filter.ts';
import type { CalmAcknowledgement, CalmTyping } from './calm-chat.events.ts';
import { calmRequestSchema, type CalmRequest } from './calm-chat.schemas.ts';
import { CalmChatService } from './calm-chat.service.ts';

@WebSocketGateway()
@UseFilters(GatewayExceptionFilter)
export class CalmChatGateway {
  constructor(private readonly calmChatService: CalmChatService) {}

  /**
   * Emits on `socket` directly, because the Socket.IO adapter would pass an emit to a room, with its chat text,
   * through PostgreSQL.
   */
  @SubscribeMessage('message')
  async handleMessage(
    @MessageBody({ schema: calmRequestSchema }) request: CalmRequest,
    @ConnectedSocket() socket: AppSocket,
  ): Promise<CalmAcknowledgement> {
    const { clientAddress, user } = socket.data;
    const caller = createCaller({ clientAddress, userId: user?.id, installationId: request.installationId });
    socket.emit('typing', { messageId: request.id } satisfies CalmTyping);
    socket.emit('reply', await this.calmChatService.createReply(request, caller));
    return {};
  }
}
