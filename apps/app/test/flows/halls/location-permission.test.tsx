import { focusManager } from '@tanstack/react-query';
import * as Location from 'expo-location';
import { deviceLocation } from '@/adapters/location';
import { useUserPosition } from '@/hooks/halls/use-user-position';
import { createFakeAdapters } from '../../fake-adapters';
import { advanceTime } from '../../interactions';
import { renderScreen } from '../../render-screen';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: async () => ({ coords: { latitude: 35, longitude: 139, accuracy: 8 } }),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: async () => null,
  hasServicesEnabledAsync: async () => true,
  requestForegroundPermissionsAsync: jest.fn(),
}));

const PAUSE_DURATION_MS = 100;

function PositionScreen() {
  useUserPosition({ shouldPrompt: true });
  return null;
}

function setAccuracy(accuracy) {
  Location.getForegroundPermissionsAsync.mockResolvedValue({
    granted: accuracy !== 'none',
    android: { accuracy },
  });
}

/** Models Android, where a permission request pauses the activity until it is answered. */
function answerRequestsWith(accuracy) {
  Location.requestForegroundPermissionsAsync.mockReset().mockImplementation(async () => {
    focusManager.setFocused(false);
    await new Promise((resolve) => setTimeout(resolve, PAUSE_DURATION_MS));
    setAccuracy(accuracy);
    focusManager.setFocused(true);
    return Location.getForegroundPermissionsAsync();
  });
}

it.each([
  ['fine', 'fine', 0],
  ['coarse', 'coarse', 0],
  ['none', 'fine', 1],
  ['none', 'coarse', 1],
  ['none', 'none', 1],
])(
  'a screen opened with accuracy %s and the answer %s makes %i requests',
  async (initial, answer, expectedCount) => {
    setAccuracy(initial);
    answerRequestsWith(answer);
    await renderScreen(PositionScreen, { adapters: { ...createFakeAdapters(), location: deviceLocation } });
    for (let step = 0; step < 20; step += 1) await advanceTime(PAUSE_DURATION_MS / 2);
    expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(expectedCount);
  },
);
