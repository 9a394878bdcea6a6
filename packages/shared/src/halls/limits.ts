export const MAX_HALL_NAME_LENGTH = 80;
export const MAX_HALL_QUERY_LENGTH = 100;
export const MAX_HALL_ADDRESS_LENGTH = 300;
export const MAX_INSTALLED_MODEL_NAME_LENGTH = 100;
export const MAX_MACHINE_COUNT = 9999;
export const MAX_HALL_NOTE_FIELD_LENGTH = 100;
export const MAX_HALL_NOTE_URL_LENGTH = 500;
export const MAX_HALL_NOTE_TEXT_LENGTH = 2000;

/** A member farther than this from a hall's listed position cannot be inside that hall. */
export const MAX_POSITION_CORRECTION_M = 10_000;

export const JAPAN_BOUNDS = { minLat: 20, maxLat: 46, minLng: 122, maxLng: 154 };
