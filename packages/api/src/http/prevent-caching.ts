import type { onRequestHookHandler } from 'fastify';

/**
 * React Native enables each platform's disk cache, which sign-out does not clear. It would keep a member's email
 * address, and the coordinates in a URL. A route can replace the header.
 */
export const preventCaching: onRequestHookHandler = (_request, reply, done) => {
  reply.header('Cache-Control', 'no-store');
  done();
};
