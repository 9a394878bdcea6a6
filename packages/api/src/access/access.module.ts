import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { AuthTokensModule } from './auth-tokens.module.ts';
import { AccessGuard } from './access.guard.ts';

@Module({ imports: [AuthTokensModule], providers: [{ provide: APP_GUARD, useClass: AccessGuard }] })
export class AccessModule {}
