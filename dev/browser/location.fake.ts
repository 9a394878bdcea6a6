export const browserLocation = {};
