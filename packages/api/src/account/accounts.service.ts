import { randomInt } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { normalizeEmail } from '@rokuscope/shared';
import { Clock } from '../adapters/clock.ts';
import { ApiError } from '../http/api-error.ts';
import { WordFilterService } from '../word-filter/word-filter.service.ts';
import type { User } from './accounts.schemas.ts';
import { UsersRepository } from './users.repository.ts';

/** The name is public, so it contains no part of the email address. */
function generateDisplayName(): string {
  return `Player${randomInt(10_000, 100_000)}`;
}

@Injectable()
export class AccountsService {
  constructor(
    private readonly clock: Clock,
    private readonly usersRepository: UsersRepository,
    private readonly wordFilterService: WordFilterService,
  ) {}

  async getUser(id: string): Promise<User> {
    const user = await this.usersRepository.findUser(id);
    if (!user) throw new ApiError('unauthorized', `User (${id}) does not exist`);
    return user;
  }

  findUser(emailOrId: string): Promise<User | undefined> {
    return this.usersRepository.findUserByEmailOrId(normalizeEmail(emailOrId));
  }

  getOrCreateUser(email: string): Promise<{ user: User; isNewUser: boolean }> {
    return this.usersRepository.upsertUser(email, generateDisplayName(), this.clock.getCurrentDate());
  }

  async renameUser(id: string, displayName: string): Promise<User> {
    this.wordFilterService.assertAllowedText(displayName);
    await this.usersRepository.updateDisplayName(id, displayName);
    return this.getUser(id);
  }
}
