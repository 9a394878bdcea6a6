import bundledModels from '@rokuscope/shared/data/models.json' with { type: 'json' };
import { expect, it } from 'vitest';
import { useTestApp } from '../../test/support/test-app.ts';

const app = useTestApp();

it('GET /models returns the imported catalogue unchanged', async () => {
  const response = await app.http.get('/models');
  expect(response.body).toEqual({ items: bundledModels, nextCursor: null });
});
