export function createFakeSecureStorage() {
  return {};
}
