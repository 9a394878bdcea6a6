export const AUTH_ERROR_STATUSES = {
  banned: 403,
  code_invalid: 400,
  code_expired: 400,
  code_locked: 429,
  mail_unavailable: 503,
};
