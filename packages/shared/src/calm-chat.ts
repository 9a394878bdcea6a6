export const MAX_CALM_MESSAGE_LENGTH = 500;
export const MAX_CALM_REPLY_LENGTH = 1000;

/** The maximum number of history entries in a request. A message and its reply are two entries. */
export const MAX_CALM_HISTORY_COUNT = 12;
