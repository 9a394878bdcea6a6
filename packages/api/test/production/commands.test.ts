import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, it } from 'vitest';
import { createMember } from '../support/members.ts';
import { useTestApp } from '../support/test-app.ts';

const app = useTestApp();

function runCommand([fileName, ...parameters], env = { DATABASE_URL: app.config.DATABASE_URL }) {
  return promisify(execFile)(process.execPath, [`dist/commands/${fileName}.js`, ...parameters], { env });
}

it.each([
  ['set-user-role', 'moderator', 'role=moderator banned=true'],
  ['ban-user', '--undo', 'role=member banned=false'],
])('runs %s <email> %s with only DATABASE_URL set', async (fileName, parameter, expectedText) => {
  const { email } = await createMember(app, { banned: true });
  expect((await runCommand([fileName, email, parameter])).stdout).toContain(expectedText);
});

it.each([
  [['ban-user', 'nobody@example.com'], '(nobody@example.com)'],
  [['import-cards'], 'missing required argument'],
  [['import-catalog', 'halls.csv'], 'Usage: import:catalog'],
  [['import-catalog', '--installed-models', 'missing.csv'], 'missing.csv'],
])('exits with status 1 and names the cause for %j', async (command, expectedText) => {
  await expect(runCommand(command)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(expectedText),
  });
});

it('names a missing variable', async () => {
  await expect(runCommand(['ban-user', 'a@example.com'], {})).rejects.toThrow('DATABASE_URL is not set');
});
