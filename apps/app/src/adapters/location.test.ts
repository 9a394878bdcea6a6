import * as Location from 'expo-location';
import { deviceLocation } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));
jest.useFakeTimers();

beforeEach(() => {
  jest.clearAllMocks();
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
});

it('returns the coordinates with their accuracy', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 35, longitude: 139, accuracy: 8 },
  });
  expect(await deviceLocation.getPosition()).toEqual({ lat: 35, lng: 139, accuracyM: 8 });
});

it('returns denied without permission', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await deviceLocation.getPosition()).toBe('denied');
});

it.each([
  ['none', true, 1],
  ['coarse', true, 1],
  ['fine', true, 0],
  ['none', false, 0],
  ['coarse', false, 0],
])(
  'with accuracy %s and shouldPrompt %s makes %i permission requests',
  async (accuracy, shouldPrompt, expectedCount) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({
      granted: accuracy !== 'none',
      android: { accuracy },
    });
    Location.getCurrentPositionAsync.mockResolvedValue({ coords: {} });
    await deviceLocation.getPosition({ shouldPrompt });
    expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(expectedCount);
  },
);

it('returns servicesOff when location services are disabled', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  expect(await deviceLocation.getPosition()).toBe('servicesOff');
});

it('returns noFix when the system rejects the request', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('unavailable'));
  expect(await deviceLocation.getPosition()).toBe('noFix');
});

it('returns noFix after the timeout', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const result = deviceLocation.getPosition();
  await jest.advanceTimersByTimeAsync(12_000);
  expect(await result).toBe('noFix');
});

it("returns the system's cached fix", async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue({
    coords: { latitude: 35, longitude: 139, accuracy: 60 },
  });
  expect(await deviceLocation.getCachedPosition()).toEqual({ lat: 35, lng: 139, accuracyM: 60 });
});

it('returns no cached fix when the system rejects the request', async () => {
  Location.getLastKnownPositionAsync.mockRejectedValue(new Error('unauthorized'));
  expect(await deviceLocation.getCachedPosition()).toBeUndefined();
});
