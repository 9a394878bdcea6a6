export const MAX_HALL_NAME_LENGTH = 80;
export const MAX_HALL_QUERY_LENGTH = 100;
