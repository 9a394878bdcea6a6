import { Module } from '@nestjs/common';
import { HallSearchRepository } from './hall-search.repository.ts';
import { HallsController } from './halls.controller.ts';
import { HallsRepository } from './halls.repository.ts';
import { HallsService } from './halls.service.ts';

@Module({
  controllers: [HallsController],
  providers: [HallSearchRepository, HallsRepository, HallsService],
  exports: [HallsService],
})
export class HallsModule {}
