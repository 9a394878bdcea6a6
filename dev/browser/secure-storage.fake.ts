export const browserSecureStorage = {};
