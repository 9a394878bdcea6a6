import { Module } from '@nestjs/common';
import { SyncModule } from '../sync/sync.module.ts';
import { HallDirectoryRepository } from './directory/hall-directory.repository.ts';
import { HallDirectoryService } from './directory/hall-directory.service.ts';
import { HallsController } from './halls.controller.ts';
import { HallsRepository } from './halls.repository.ts';
import { HallsService } from './halls.service.ts';
import { SavedHallsController } from './saved/saved-halls.controller.ts';
import { StationsController } from './stations.controller.ts';
import { StationsRepository } from './stations.repository.ts';
import { StationsService } from './stations.service.ts';

@Module({
  imports: [SyncModule],
  controllers: [HallsController, SavedHallsController, StationsController],
  providers: [
    HallDirectoryRepository,
    HallDirectoryService,
    HallsRepository,
    HallsService,
    StationsRepository,
    StationsService,
  ],
  exports: [HallDirectoryService, HallsService],
})
export class HallsModule {}
