export type MapAdapter = object;

export const deviceMap: MapAdapter = {};
