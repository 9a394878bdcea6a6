export const HALLS_ERROR_STATUSES = {
  hall_already_listed: 409,
  hall_closed: 409,
  suggestion_limit_reached: 429,
};
