import { Module } from '@nestjs/common';
import { AuthTokensModule } from '../access/auth-tokens.module.ts';
import { RealtimeGateway } from './realtime.gateway.ts';
import { RealtimeService } from './realtime.service.ts';

@Module({
  imports: [AuthTokensModule],
  providers: [RealtimeGateway, RealtimeService],
  exports: [RealtimeService],
})
export class RealtimeModule {}
