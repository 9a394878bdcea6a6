import { Module } from '@nestjs/common';
import { AuthTokensRepository } from './auth-tokens.repository.ts';
import { AuthTokensService } from './auth-tokens.service.ts';

@Module({ providers: [AuthTokensRepository, AuthTokensService], exports: [AuthTokensService] })
export class AuthTokensModule {}
