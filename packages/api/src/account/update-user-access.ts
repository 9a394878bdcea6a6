import { normalizeEmail } from '@rokuscope/shared';
import { USER_ROLES } from '../access/auth-user.ts';
import type { Database } from '../database/database.ts';
import { UsersRepository, type AccessUpdate } from './users.repository.ts';

async function updateUserAccess(
  database: Database,
  emailOrId: string,
  update: AccessUpdate,
): Promise<string> {
  const user = await new UsersRepository(database).updateAccess(normalizeEmail(emailOrId), update);
  if (!user) throw new Error(`No user has the email address or id (${emailOrId})`);
  return `${user.email} (${user.id}): role=${user.role} banned=${user.banned}`;
}

/** Runs `user:role` with its command-line arguments and returns the line to print. */
export async function setUserRole(database: Database, [emailOrId, roleName]: string[]): Promise<string> {
  const role = USER_ROLES.find((name) => name === roleName);
  if (!role) throw new Error(`Usage: npm run user:role -- <email or id> <${USER_ROLES.join('|')}>`);
  return updateUserAccess(database, emailOrId, { role });
}

/** Runs `user:ban` with its command-line arguments and returns the line to print. */
export async function banUser(database: Database, [emailOrId, option]: string[]): Promise<string> {
  if (!emailOrId || (option !== undefined && option !== '--undo'))
    throw new Error('Usage: npm run user:ban -- <email or id> [--undo]');
  return updateUserAccess(database, emailOrId, { banned: option === undefined });
}
