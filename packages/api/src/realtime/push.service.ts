import { Injectable } from '@nestjs/common';
import type { PushMessage } from './push.schemas.ts';
import { RealtimeService } from './realtime.service.ts';

@Injectable()
export class PushService {
  constructor(private readonly realtimeService: RealtimeService) {}

  /** Reaches the devices on which `userId` has the app open. Call it after the related transaction commits. */
  sendMessage(userId: string, message: PushMessage): void {
    this.realtimeService.emitToUser(userId, 'push', message);
  }
}
