export const CARDS_ERROR_STATUSES = {
  already_checked_in: 409,
  mission_not_done: 409,
  sold_out: 409,
  location_inaccurate: 422,
  too_far_from_hall: 422,
};
