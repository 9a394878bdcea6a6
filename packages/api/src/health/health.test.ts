import { expect, it } from 'vitest';
import { useTestApp } from '../../test/support/test-app.ts';

const app = useTestApp();

it.each(['/health/live', '/health/ready'])('GET %s returns ok', async (path) => {
  expect(await app.http.get(path)).toMatchObject({ status: 200, body: { status: 'ok' } });
});
