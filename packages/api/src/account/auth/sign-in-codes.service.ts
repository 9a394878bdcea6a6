import { randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@rokuscope/shared';
import { Clock } from '../../adapters/clock.ts';
import { ApiError } from '../../http/api-error.ts';
import { AccountDeletionService } from '../account-deletion.service.ts';
import { SignInCodesRepository } from './sign-in-codes.repository.ts';

const MAX_ATTEMPT_COUNT = 5;
const SALT_BYTES = 16;
const HASH_BYTES = 32;

/** Uses scrypt because there are only a million codes: a fast hash could be brute-forced before the code expires. */
function hashCode(code: string, salt: Buffer): Promise<Buffer> {
  return promisify<string, Buffer, number, Buffer>(scrypt)(code, salt, HASH_BYTES);
}

function createLockedError(): ApiError {
  return new ApiError('code_locked', `The attempt limit (${MAX_ATTEMPT_COUNT}) of the code is reached`);
}

@Injectable()
export class SignInCodesService implements OnModuleInit {
  constructor(
    private readonly accountDeletionService: AccountDeletionService,
    private readonly clock: Clock,
    private readonly signInCodesRepository: SignInCodesRepository,
  ) {}

  onModuleInit(): void {
    this.accountDeletionService.registerHandler((transaction, userId) =>
      this.signInCodesRepository.deleteUserCode(transaction, userId),
    );
  }

  /** Replaces any earlier code for `email`, but only once `deliverCode` has resolved. */
  async issueCode(email: string, deliverCode: (code: string) => Promise<void>): Promise<void> {
    const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
    const salt = randomBytes(SALT_BYTES);
    const expiresAt = new Date(
      this.clock.getCurrentDate().getTime() + SIGN_IN_CODE_LIFETIME_MINUTES * 60_000,
    );
    const codeHash = await hashCode(code, salt);
    await deliverCode(code);
    await this.signInCodesRepository.replaceCode({ email, salt, codeHash, expiresAt });
  }

  /** Throws unless `code` is the current, unused code for `email`. */
  async redeemCode(email: string, code: string): Promise<void> {
    const attempt = await this.signInCodesRepository.incrementAttemptCount(
      email,
      this.clock.getCurrentDate(),
    );
    if (!attempt) throw new ApiError('code_expired', 'email has no unexpired code');

    const remainingAttempts = MAX_ATTEMPT_COUNT - attempt.attemptCount;
    if (remainingAttempts < 0) throw createLockedError();
    if (!timingSafeEqual(await hashCode(code, attempt.salt), attempt.codeHash)) {
      if (remainingAttempts === 0) throw createLockedError();
      throw new ApiError('code_invalid', 'code does not match', { remainingAttempts });
    }
    if (!(await this.signInCodesRepository.consumeCode(email, attempt.codeHash)))
      throw new ApiError('code_expired', 'code was already used');
  }
}
