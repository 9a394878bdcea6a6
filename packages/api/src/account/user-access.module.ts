import { Module } from '@nestjs/common';
import { UserAccessService } from './user-access.service.ts';
import { UsersRepository } from './users.repository.ts';

@Module({ providers: [UserAccessService, UsersRepository], exports: [UserAccessService] })
export class UserAccessModule {}
