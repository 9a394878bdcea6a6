import { createApiError, installFakeApi } from '../../test/fake-api';
import { blockContentAuthor } from './block-author';

const CONTENT = { postId: 'post', replyId: 'reply' };

it('reports the content and then blocks its author', async () => {
  const requests = [];
  installFakeApi({
    'POST /reports': ({ body }) => requests.push(body),
    'PUT /me/blocks/author': () => requests.push('block'),
  });
  await blockContentAuthor('author', CONTENT);
  expect(requests).toEqual([{ ...CONTENT, reason: 'authorBlocked' }, 'block']);
});

it('blocks the author of content that was already reported', async () => {
  const handleBlock = jest.fn();
  installFakeApi({
    'POST /reports': jest.fn().mockRejectedValue(createApiError(409, 'already_reported')),
    'PUT /me/blocks/author': handleBlock,
  });
  await blockContentAuthor('author', CONTENT);
  expect(handleBlock).toHaveBeenCalledTimes(1);
});
