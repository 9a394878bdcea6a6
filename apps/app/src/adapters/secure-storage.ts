export type SecureStorageAdapter = object;

export const deviceSecureStorage: SecureStorageAdapter = {};
