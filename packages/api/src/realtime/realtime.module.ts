import { Module } from '@nestjs/common';
import { AuthTokensModule } from '../access/auth-tokens.module.ts';
import { PushService } from './push.service.ts';
import { RealtimeGateway } from './realtime.gateway.ts';
import { RealtimeService } from './realtime.service.ts';

@Module({
  imports: [AuthTokensModule],
  providers: [PushService, RealtimeGateway, RealtimeService],
  exports: [PushService, RealtimeService],
})
export class RealtimeModule {}
