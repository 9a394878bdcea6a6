import { expect, it } from 'vitest';
import { holdLocks, waitForBlockedQueries } from '../../test/support/database-locks.ts';
import { createMember } from '../../test/support/members.ts';
import { sendPost } from '../../test/support/posts.ts';
import { useTestApp } from '../../test/support/test-app.ts';
import { convertToApiError } from './api-exception.filter.ts';

const app = useTestApp();

it('returns not_found for an unknown path', async () => {
  expect(await app.http.get('/unknown')).toMatchObject({ status: 404, body: { code: 'not_found' } });
});

it('returns validation_failed for malformed JSON', async () => {
  expect(await app.http.post('/ai/estimate').type('json').send('{"modelId":')).toMatchObject({
    status: 400,
    body: { code: 'validation_failed' },
  });
});

it('returns payload_too_large from the Content-Length header alone', async () => {
  const response = await app.http
    .post('/ai/estimate')
    .type('json')
    .set('Content-Length', '50000000')
    .send('{}');
  expect(response).toMatchObject({ status: 413, body: { code: 'payload_too_large' } });
});

it('hides the message of an unexpected exception', () => {
  expect(convertToApiError(new Error('secret')).toResponse()).toEqual({
    code: 'internal_error',
    message: 'Unexpected server error',
  });
});

it("returns not_found when the caller's account is deleted during a write", async () => {
  const member = await createMember(app);
  const commitDeletion = await holdLocks(app.database, 'DELETE FROM users WHERE id = $1', [member.id]);

  const [response] = await Promise.all([
    sendPost(app, member),
    waitForBlockedQueries(app.database, 1).then(commitDeletion),
  ]);

  expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } });
});
