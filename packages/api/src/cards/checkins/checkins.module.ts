import { Module } from '@nestjs/common';
import { HallsModule } from '../../halls/halls.module.ts';
import { MissionsModule } from '../missions/missions.module.ts';
import { CheckinsController } from './checkins.controller.ts';
import { CheckinsRepository } from './checkins.repository.ts';
import { CheckinsService } from './checkins.service.ts';

@Module({
  imports: [HallsModule, MissionsModule],
  controllers: [CheckinsController],
  providers: [CheckinsRepository, CheckinsService],
})
export class CheckinsModule {}
