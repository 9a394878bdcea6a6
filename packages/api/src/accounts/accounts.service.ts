import { Injectable } from '@nestjs/common';
import { ApiError } from '../http/api-error.ts';
import type { User } from './accounts.schemas.ts';
import { UsersRepository } from './users.repository.ts';

@Injectable()
export class AccountsService {
  constructor(private readonly usersRepository: UsersRepository) {}

  async getUser(id: string): Promise<User> {
    const user = await this.usersRepository.findUser(id);
    if (!user) throw new ApiError('unauthorized', `User (${id}) does not exist`);
    return user;
  }
}
