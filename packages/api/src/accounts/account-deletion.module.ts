import { Module } from '@nestjs/common';
import { AccountDeletionService } from './account-deletion.service.ts';
import { UsersRepository } from './users.repository.ts';

@Module({ providers: [AccountDeletionService, UsersRepository], exports: [AccountDeletionService] })
export class AccountDeletionModule {}
