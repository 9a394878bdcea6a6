export const browserCamera = {};
