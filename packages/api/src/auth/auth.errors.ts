export const AUTH_ERROR_STATUSES = {};
