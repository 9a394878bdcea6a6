/** A check-in counts up to this distance from the hall, inclusive. */
export const MAX_CHECKIN_DISTANCE_M = 150;

/** A check-in needs a position whose error radius is at most this. */
export const MAX_CHECKIN_ACCURACY_M = 100;
