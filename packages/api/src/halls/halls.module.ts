import { Module } from '@nestjs/common';
import { HallMarkersRepository } from './hall-markers.repository.ts';
import { HallSearchRepository } from './hall-search.repository.ts';
import { HallsController } from './halls.controller.ts';
import { HallsRepository } from './halls.repository.ts';
import { HallsService } from './halls.service.ts';
import { StationsController } from './stations.controller.ts';
import { StationsRepository } from './stations.repository.ts';
import { StationsService } from './stations.service.ts';

@Module({
  controllers: [HallsController, StationsController],
  providers: [
    HallMarkersRepository,
    HallSearchRepository,
    HallsRepository,
    HallsService,
    StationsRepository,
    StationsService,
  ],
  exports: [HallsService],
})
export class HallsModule {}
