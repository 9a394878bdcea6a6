export const POSTS_ERROR_STATUSES = {
  already_published: 409,
  already_reported: 409,
  unsupported_image: 415,
  photo_unavailable: 422,
  post_limit_reached: 429,
};
