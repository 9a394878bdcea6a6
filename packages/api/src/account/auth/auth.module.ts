import { Module } from '@nestjs/common';
import { AuthTokensModule } from '../../access/auth-tokens.module.ts';
import { RateLimitsModule } from '../../rate-limits/rate-limits.module.ts';
import { RealtimeModule } from '../../realtime/realtime.module.ts';
import { AccountDeletionModule } from '../account-deletion.module.ts';
import { AccountsModule } from '../accounts.module.ts';
import { AuthController } from './auth.controller.ts';
import { AuthService } from './auth.service.ts';
import { SignInCodesRepository } from './sign-in-codes.repository.ts';
import { SignInCodesService } from './sign-in-codes.service.ts';

@Module({
  imports: [AccountDeletionModule, AccountsModule, AuthTokensModule, RateLimitsModule, RealtimeModule],
  controllers: [AuthController],
  providers: [AuthService, SignInCodesRepository, SignInCodesService],
  exports: [AuthService],
})
export class AuthModule {}
