import type { INestApplicationContext } from '@nestjs/common';
import { UsersRepository } from '../../src/account/users.repository.ts';

/** They sign in like anyone else; the fake mailer prints the code. */
export const SAMPLE_ACCOUNTS = [
  { email: 'member@example.com', displayName: 'サンプル会員', role: 'member' },
  { email: 'moderator@example.com', displayName: 'サンプル運営', role: 'moderator' },
] as const;

export async function loadSampleAccounts(app: INestApplicationContext): Promise<void> {
  const usersRepository = app.get(UsersRepository);
  for (const { email, displayName, role } of SAMPLE_ACCOUNTS) {
    const { isNewUser } = await usersRepository.upsertUser(email, displayName, new Date());
    if (isNewUser) await usersRepository.updateAccess(email, { role });
  }
}
