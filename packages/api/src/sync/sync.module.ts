import { Module } from '@nestjs/common';
import { PlaySessionsController } from '../play-sessions/play-sessions.controller.ts';
import { SyncRepository } from './sync.repository.ts';
import { SyncService } from './sync.service.ts';

@Module({
  controllers: [PlaySessionsController],
  providers: [SyncRepository, SyncService],
  exports: [SyncService],
})
export class SyncModule {}
