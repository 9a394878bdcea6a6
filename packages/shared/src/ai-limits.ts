export const MAX_TRANSLATION_LENGTH = 1000;

/** The app reports only the start of a longer answer. */
export const MAX_REPORTED_ANSWER_LENGTH = 8000;

/** The longest side, in pixels, of a photo that is sent to the LLM. */
export const MAX_AI_PHOTO_DIMENSION = 1024;

export const REACH_JUDGEMENTS = ['yes', 'no', 'unsure'] as const;

/** Lets the server count a guest's AI requests separately from other guests at the same IP address. */
export const INSTALLATION_ID_HEADER = 'x-installation-id';
