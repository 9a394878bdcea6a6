import { Module } from '@nestjs/common';
import { SyncModule } from '../sync/sync.module.ts';
import { StoredMedalsController } from './stored-medals.controller.ts';

@Module({ imports: [SyncModule], controllers: [StoredMedalsController] })
export class BalanceModule {}
