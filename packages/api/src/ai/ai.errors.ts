export const AI_ERROR_STATUSES = {
  ai_refused: 422,
  ai_daily_limit_reached: 429,
  ai_unavailable: 502,
  ai_timeout: 504,
};
