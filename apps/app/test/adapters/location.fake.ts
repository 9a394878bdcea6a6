export const FAKE_POSITION = { lat: 35.691, lng: 139.7005, accuracyM: 10 };

export function createFakeLocation() {
  return {
    hasPermission: jest.fn(async () => true),
    getCachedPosition: jest.fn(async () => undefined),
    getPosition: jest.fn(async () => FAKE_POSITION),
  };
}
