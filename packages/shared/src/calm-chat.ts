export const MAX_CALM_MESSAGE_LENGTH = 500;
export const MAX_CALM_REPLY_LENGTH = 1000;

/** The number of earlier messages that accompany a new one. */
export const MAX_CALM_HISTORY_COUNT = 12;
