import { Injectable } from '@nestjs/common';
import { normalizeEmail } from '@rokuscope/shared';
import { USER_ROLES } from '../access/auth-user.ts';
import { UsersRepository, type AccessUpdate } from './users.repository.ts';

/** An operator's changes to a user. Each method returns a line that describes the updated user. */
@Injectable()
export class UserAccessService {
  constructor(private readonly usersRepository: UsersRepository) {}

  async setRole(emailOrId: string, roleName: string): Promise<string> {
    const role = USER_ROLES.find((name) => name === roleName);
    if (!role) throw new Error(`role (${roleName}) is not one of ${USER_ROLES.join(', ')}`);
    return this.updateAccess(emailOrId, { role });
  }

  setBanned(emailOrId: string, banned: boolean): Promise<string> {
    return this.updateAccess(emailOrId, { banned });
  }

  private async updateAccess(emailOrId: string, update: AccessUpdate): Promise<string> {
    const user = await this.usersRepository.updateAccess(normalizeEmail(emailOrId), update);
    if (!user) throw new Error(`No user has the email address or id (${emailOrId})`);
    return `${user.email} (${user.id}): role=${user.role} banned=${user.banned}`;
  }
}
