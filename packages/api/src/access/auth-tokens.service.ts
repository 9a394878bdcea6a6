import { createHash, randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { DAY_MS } from '@rokuscope/shared';
import { Clock } from '../adapters/clock.ts';
import { AuthTokensRepository } from './auth-tokens.repository.ts';
import type { AuthUser } from './auth-user.ts';

const TOKEN_BYTES = 32;
export const TOKEN_LIFETIME_MS = 90 * DAY_MS;

function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

@Injectable()
export class AuthTokensService {
  constructor(
    private readonly authTokensRepository: AuthTokensRepository,
    private readonly clock: Clock,
  ) {}

  async issueToken(userId: string): Promise<string> {
    const token = randomBytes(TOKEN_BYTES).toString('base64url');
    await this.authTokensRepository.insertToken(hashToken(token), userId, this.getExpiryTime());
    return token;
  }

  /** Returns undefined when `token` is unknown, expired or revoked. */
  findUserByToken(token: string): Promise<AuthUser | undefined> {
    return this.authTokensRepository.findUser(hashToken(token), this.clock.getCurrentDate());
  }

  /** A deleted account's tokens are kept, without a user, until they expire. */
  isAccountDeleted(token: string): Promise<boolean> {
    return this.authTokensRepository.isTokenWithoutUser(hashToken(token));
  }

  /** Restarts the lifetime of `token`, which the caller has validated. */
  extendToken(token: string): Promise<void> {
    return this.authTokensRepository.updateExpiry(hashToken(token), this.getExpiryTime());
  }

  revokeToken(token: string): Promise<void> {
    return this.authTokensRepository.deleteToken(hashToken(token));
  }

  private getExpiryTime(): Date {
    return new Date(this.clock.getCurrentDate().getTime() + TOKEN_LIFETIME_MS);
  }
}
