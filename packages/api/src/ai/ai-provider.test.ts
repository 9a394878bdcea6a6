import { expect, it } from 'vitest';
import { useTestApp } from '../../test/support/test-app.ts';

const app = useTestApp();

it('returns LLM_PROVIDER_NAME to a guest', async () => {
  expect((await app.http.get('/ai-provider')).body).toEqual({ name: 'Test AI' });
});
