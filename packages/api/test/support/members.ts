import { randomUUID } from 'node:crypto';
import { AuthTokensService } from '../../src/access/auth-tokens.service.ts';

/** Inserts a user with a valid token. Pass `headers` to supertest's `.set()`. */
export async function createMember(app, { role = 'member', banned = false, displayName = 'Member' } = {}) {
  const id = randomUUID();
  const email = `${id}@example.com`;
  await app.database.query(
    'INSERT INTO users (id, email, display_name, role, banned, created_at) VALUES ($1, $2, $3, $4, $5, $6)',
    [id, email, displayName, role, banned, app.clock.getCurrentDate()],
  );
  const token = await app.nest.get(AuthTokensService).issueToken(id);
  return { id, email, token, headers: { Authorization: `Bearer ${token}` } };
}
