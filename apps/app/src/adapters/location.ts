export type LocationAdapter = object;

export const deviceLocation: LocationAdapter = {};
