import { Inject, Injectable, Logger } from '@nestjs/common';
import { AuthTokensService } from '../../access/auth-tokens.service.ts';
import { Mailer } from '../../adapters/mailer.ts';
import { SERVER_CONFIG, type ServerConfig } from '../../config/config.ts';
import { ApiError } from '../../http/api-error.ts';
import { RateLimitsService, type RateLimit } from '../../rate-limits/rate-limits.service.ts';
import { RealtimeService } from '../../realtime/realtime.service.ts';
import { AccountsService } from '../accounts.service.ts';
import type { SignInCodeRequest, SignInRequest, SignInResponse } from './auth.schemas.ts';
import { SignInCodesService } from './sign-in-codes.service.ts';
import { createSignInMail } from './sign-in-mail.ts';

const VERIFICATIONS_PER_REQUEST = 5;

function createRateLimit(scope: string, limit: number, period: RateLimit['period']): RateLimit {
  return { scope, limit, period, errorCode: 'rate_limited' };
}

@Injectable()
export class AuthService {
  private readonly logger = new Logger(AuthService.name);

  constructor(
    private readonly accountsService: AccountsService,
    private readonly authTokensService: AuthTokensService,
    @Inject(SERVER_CONFIG) private readonly config: ServerConfig,
    private readonly mailer: Mailer,
    private readonly rateLimitsService: RateLimitsService,
    private readonly realtimeService: RealtimeService,
    private readonly signInCodesService: SignInCodesService,
  ) {}

  /** Never reads the users table, so neither the response nor its timing reveals whether an account exists. */
  async requestCode({ email, lang = 'ja' }: SignInCodeRequest, clientAddress: string): Promise<void> {
    const { SIGN_IN_ADDRESS_HOURLY_LIMIT, SIGN_IN_EMAIL_HOURLY_LIMIT, SIGN_IN_EMAIL_DAILY_LIMIT } =
      this.config;
    await this.rateLimitsService.consumeAddressLimit(
      createRateLimit('sign_in_address', SIGN_IN_ADDRESS_HOURLY_LIMIT, 'hour'),
      clientAddress,
    );
    await this.rateLimitsService.consumeLimit(
      createRateLimit('sign_in_email_hour', SIGN_IN_EMAIL_HOURLY_LIMIT, 'hour'),
      email,
    );
    await this.rateLimitsService.consumeLimit(
      createRateLimit('sign_in_email_day', SIGN_IN_EMAIL_DAILY_LIMIT, 'day'),
      email,
    );

    const code = await this.signInCodesService.issueCode(email);
    try {
      await this.mailer.sendMail(createSignInMail(email, code, lang));
    } catch (error) {
      this.logger.warn(`Sending a sign-in code failed: ${(error as Error).message}`);
      throw new ApiError('mail_unavailable', 'The mail server did not accept the message');
    }
  }

  async verifyCode({ email, code }: SignInRequest, clientAddress: string): Promise<SignInResponse> {
    const limit = this.config.SIGN_IN_ADDRESS_HOURLY_LIMIT * VERIFICATIONS_PER_REQUEST;
    await this.rateLimitsService.consumeAddressLimit(
      createRateLimit('verification_address', limit, 'hour'),
      clientAddress,
    );
    await this.signInCodesService.redeemCode(email, code);

    const { user, isNewUser } = await this.accountsService.getOrCreateUser(email);
    return { token: await this.authTokensService.issueToken(user.id), user, isNewUser };
  }

  /** Sockets are authenticated on the handshake, so they are closed; those of the user's other devices reconnect. */
  async signOutUser(userId: string, token: string): Promise<void> {
    await this.authTokensService.revokeToken(token);
    this.realtimeService.disconnectUser(userId);
  }
}
