import type { Coordinates } from '@rokuscope/shared';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
} from 'expo-location';

const FIX_TIMEOUT_MS = 12_000;
const MAX_CACHED_FIX_AGE_MS = 10 * 60_000;

/** Stands for an accuracy that the system did not report; too coarse for a check-in. */
const UNKNOWN_ACCURACY_M = 5000;

export type Position = Coordinates & { accuracyM: number };

export type LocationFailure = 'denied' | 'servicesOff' | 'noFix';

export type LocationAdapter = {
  /** Never shows a prompt. */
  hasPermission(): Promise<boolean>;
  /** Returns the system's recent fix at once, if it has one. Never shows a prompt. */
  getCachedPosition(): Promise<Position | undefined>;
  /**
   * Takes a fresh fix. It first asks for permission, or for precise location, when that is missing.
   * A call that no tap caused passes `shouldPrompt: false`.
   */
  getPosition(options?: { shouldPrompt: boolean }): Promise<Position | LocationFailure>;
};

function convertToPosition({ coords }: LocationObject): Position {
  return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy ?? UNKNOWN_ACCURACY_M };
}

function getFix(): Promise<Position | 'noFix'> {
  return new Promise((resolve) => {
    // getCurrentPositionAsync has no timeout option and can stay pending indoors.
    const timer = setTimeout(() => resolve('noFix'), FIX_TIMEOUT_MS);
    void getCurrentPositionAsync({ accuracy: Accuracy.High, mayShowUserSettingsDialog: false })
      .then(
        (location) => resolve(convertToPosition(location)),
        () => resolve('noFix'),
      )
      .finally(() => clearTimeout(timer));
  });
}

/** On Android every request pauses the activity, also when the permission is held and no dialog appears. */
async function obtainPermission(shouldPrompt: boolean): Promise<boolean> {
  const { granted, android } = await getForegroundPermissionsAsync();
  const isComplete = granted && android?.accuracy !== 'coarse';
  if (isComplete || !shouldPrompt) return granted;
  return (await requestForegroundPermissionsAsync()).granted;
}

export const deviceLocation: LocationAdapter = {
  hasPermission: async () => (await getForegroundPermissionsAsync()).granted,
  async getCachedPosition() {
    // Rejects without permission.
    const location = await getLastKnownPositionAsync({ maxAge: MAX_CACHED_FIX_AGE_MS }).catch(() => null);
    return location ? convertToPosition(location) : undefined;
  },
  async getPosition({ shouldPrompt } = { shouldPrompt: true }) {
    // iOS reports the permission as denied while location services are off, so services are checked first.
    if (!(await hasServicesEnabledAsync())) return 'servicesOff';
    if (!(await obtainPermission(shouldPrompt))) return 'denied';
    return getFix();
  },
};
