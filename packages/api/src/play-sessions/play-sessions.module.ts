import { Module } from '@nestjs/common';
import { SyncModule } from '../sync/sync.module.ts';
import { PlaySessionsController } from './play-sessions.controller.ts';

@Module({ imports: [SyncModule], controllers: [PlaySessionsController] })
export class PlaySessionsModule {}
