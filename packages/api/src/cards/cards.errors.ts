export const CARDS_ERROR_STATUSES = {};
