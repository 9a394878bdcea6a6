import { Module } from '@nestjs/common';
import { AccountDeletionModule } from './account-deletion.module.ts';
import { AccountsController } from './accounts.controller.ts';
import { AccountsService } from './accounts.service.ts';
import { UsersRepository } from './users.repository.ts';

@Module({
  imports: [AccountDeletionModule],
  controllers: [AccountsController],
  providers: [AccountsService, UsersRepository],
  exports: [AccountsService],
})
export class AccountsModule {}
