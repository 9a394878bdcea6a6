export const POSTS_ERROR_STATUSES = {};
