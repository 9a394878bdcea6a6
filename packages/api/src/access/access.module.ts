import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { AccessGuard } from './access.guard.ts';
import { AuthTokensModule } from './auth-tokens.module.ts';

@Module({ imports: [AuthTokensModule], providers: [{ provide: APP_GUARD, useClass: AccessGuard }] })
export class AccessModule {}
