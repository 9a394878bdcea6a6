import { AI_ERROR_STATUSES } from '../ai/ai.errors.ts';
import { AUTH_ERROR_STATUSES } from '../account/auth/auth.errors.ts';
import { CARDS_ERROR_STATUSES } from '../cards/cards.errors.ts';
import { HALLS_ERROR_STATUSES } from '../halls/halls.errors.ts';
import { POSTS_ERROR_STATUSES } from '../posts/posts.errors.ts';

/** The HTTP status of every error code. Each domain declares its codes in `<domain>.errors.ts`. */
export const ERROR_STATUSES = {
  validation_failed: 400,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
  ...AI_ERROR_STATUSES,
  ...AUTH_ERROR_STATUSES,
  ...CARDS_ERROR_STATUSES,
  ...HALLS_ERROR_STATUSES,
  ...POSTS_ERROR_STATUSES,
};

export type ErrorCode = keyof typeof ERROR_STATUSES;
