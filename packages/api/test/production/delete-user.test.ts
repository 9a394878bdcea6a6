import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, it } from 'vitest';
import { useFeedApp } from '../support/posts.ts';
import { connectSocket, waitForEvent } from '../support/sockets.ts';

const app = useFeedApp();

function deleteUser(emailOrId) {
  const env = { ...app.config, ...app.llm.config, ...app.smtp.config };
  return promisify(execFile)(process.execPath, ['dist/commands/delete-user.js', emailOrId], { env });
}

it('deletes the account with its posts and photos', async () => {
  const photoUrl = await app.uploadPhoto();
  await app.createPost({ photos: [photoUrl] });

  const { stdout } = await deleteUser(app.author.email.toUpperCase());

  expect(stdout).toBe(`Deleted ${app.author.email} (${app.author.id}).\n`);
  expect([await app.listTexts(), await app.listMediaFiles(photoUrl)]).toEqual([[], []]);
});

it("closes the member's sockets on a running server", async () => {
  const disconnection = waitForEvent(await connectSocket(app, app.author), 'disconnect');

  await deleteUser(app.author.id);

  expect(await disconnection).toBe('io server disconnect');
});

it('exits with status 1 for an unknown user', async () => {
  await expect(deleteUser('nobody@example.com')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('No user has the email address or id (nobody@example.com)'),
  });
});
