import { Inject, Injectable, Logger } from '@nestjs/common';
import { AuthTokensService } from '../../access/auth-tokens.service.ts';
import { Mailer } from '../../adapters/mailer.ts';
import { SERVER_CONFIG, type ServerConfig } from '../../config/config.ts';
import { ApiError } from '../../http/api-error.ts';
import type { Caller } from '../../rate-limits/caller.ts';
import { RateLimitsService, type SubjectLimit } from '../../rate-limits/rate-limits.service.ts';
import { RealtimeService } from '../../realtime/realtime.service.ts';
import { AccountsService } from '../accounts.service.ts';
import type { SignInCodeRequest, SignInRequest, SignInResponse } from './auth.schemas.ts';
import { createCodeMail, type CodePurpose } from './code-mail.ts';
import { SignInCodesService } from './sign-in-codes.service.ts';

const VERIFICATIONS_PER_REQUEST = 5;

function createLimit(
  scope: string,
  subject: string,
  limit: number,
  period: SubjectLimit['period'],
): SubjectLimit {
  return { scope, subject, limit, period, errorCode: 'rate_limited' };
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
  async requestCode(
    { email, lang = 'ja' }: SignInCodeRequest,
    purpose: CodePurpose,
    caller: Caller,
  ): Promise<void> {
    const emailLimits = [
      createLimit('sign_in_email_hour', email, this.config.SIGN_IN_EMAIL_HOURLY_LIMIT, 'hour'),
      createLimit('sign_in_email_day', email, this.config.SIGN_IN_EMAIL_DAILY_LIMIT, 'day'),
    ];
    const refundLimits = await this.rateLimitsService.consumeLimits([
      ...emailLimits,
      createLimit('sign_in_address', caller.address, this.config.SIGN_IN_ADDRESS_HOURLY_LIMIT, 'hour'),
    ]);

    await this.signInCodesService.issueCode(email, async (code) => {
      try {
        await this.mailer.sendMail(createCodeMail(email, code, purpose, lang));
      } catch (error) {
        this.logger.warn(`Sending a sign-in code failed: ${(error as Error).message}`);
        await refundLimits(emailLimits);
        throw new ApiError('mail_unavailable', 'The mail server did not accept the message');
      }
    });
  }

  /** Throws unless `code` proves that the caller can read the mail of `email`. */
  async redeemCode({ email, code }: SignInRequest, caller: Caller): Promise<void> {
    const limit = this.config.SIGN_IN_ADDRESS_HOURLY_LIMIT * VERIFICATIONS_PER_REQUEST;
    await this.rateLimitsService.consumeLimits([
      createLimit('verification_address', caller.address, limit, 'hour'),
    ]);
    await this.signInCodesService.redeemCode(email, code);
  }

  async signInUser(request: SignInRequest, caller: Caller): Promise<SignInResponse> {
    await this.redeemCode(request, caller);
    const { user, isNewUser } = await this.accountsService.getOrCreateUser(request.email);
    return { token: await this.authTokensService.issueToken(user.id), user, isNewUser };
  }

  /**
   * Revokes `token` and closes all of the user's sockets, because a socket's token is checked only at the handshake.
   * The user's other devices reconnect with their own tokens.
   */
  async signOutUser(userId: string, token: string): Promise<void> {
    await this.authTokensService.revokeToken(token);
    this.realtimeService.disconnectUser(userId);
  }
}
