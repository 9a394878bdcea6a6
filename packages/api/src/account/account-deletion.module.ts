import { Module } from '@nestjs/common';
import { RealtimeModule } from '../realtime/realtime.module.ts';
import { AccountDeletionService } from './account-deletion.service.ts';
import { UsersRepository } from './users.repository.ts';

@Module({
  imports: [RealtimeModule],
  providers: [AccountDeletionService, UsersRepository],
  exports: [AccountDeletionService],
})
export class AccountDeletionModule {}
