import { Module } from '@nestjs/common';
import { NotificationsModule } from '../../notifications/notifications.module.ts';
import { CardsModule } from '../cards.module.ts';
import { MissionProgressRepository } from './mission-progress.repository.ts';
import { MissionProgressService } from './mission-progress.service.ts';
import { MissionsController } from './missions.controller.ts';
import { MissionsRepository } from './missions.repository.ts';
import { MissionsService } from './missions.service.ts';

@Module({
  imports: [CardsModule, NotificationsModule],
  controllers: [MissionsController],
  providers: [MissionProgressRepository, MissionProgressService, MissionsRepository, MissionsService],
  exports: [MissionProgressService],
})
export class MissionsModule {}
