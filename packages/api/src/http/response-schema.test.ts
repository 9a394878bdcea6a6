import { afterEach, expect, it, vi } from 'vitest';
import { useFeedApp } from '../../test/support/posts.ts';
import { FeedService } from '../posts/feed.service.ts';

const app = useFeedApp();

afterEach(() => vi.restoreAllMocks());

it('removes a field that the response schema does not declare', async () => {
  expect(await app.createPost()).not.toHaveProperty('sequence');
});

it('returns internal_error when a response violates its schema', async () => {
  vi.spyOn(app.nest.get(FeedService), 'listPosts').mockResolvedValue({ items: [], nextCursor: 1 });
  expect(await app.http.get('/posts')).toMatchObject({
    status: 500,
    body: { code: 'internal_error', message: 'Unexpected server error' },
  });
});
