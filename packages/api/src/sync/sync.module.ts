import { Module } from '@nestjs/common';
import { SyncRepository } from './sync.repository.ts';
import { SyncService } from './sync.service.ts';

@Module({
  providers: [SyncRepository, SyncService],
  exports: [SyncService],
})
export class SyncModule {}
