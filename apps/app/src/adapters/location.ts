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

/** Used when the system reports no accuracy. It is large enough that a check-in is rejected. */
const UNKNOWN_ACCURACY_M = 5000;

export type Position = Coordinates & { accuracyM: number };

export type LocationFailure = 'denied' | 'servicesOff' | 'noFix';

export type LocationAdapter = {
  /** Never shows a prompt. */
  hasPermission(): Promise<boolean>;
  /** Returns the system's recent fix at once, if it has one. Never shows a prompt. */
  getCachedPosition(): Promise<Position | undefined>;
  /**
   * Requests a new fix. If the permission is missing or only coarse, it prompts for it first. Pass `shouldPrompt:
   * false` when the call is not the result of a tap.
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

/**
 * Skips the request when precise location is already granted, because on Android every permission request pauses the
 * activity, even if no dialog appears.
 */
async function obtainPermission(shouldPrompt: boolean): Promise<boolean> {
  const { granted, android } = await getForegroundPermissionsAsync();
  const isPreciseGranted = granted && android?.accuracy !== 'coarse';
  if (isPreciseGranted || !shouldPrompt) return granted;
  return (await requestForegroundPermissionsAsync()).granted;
}

export const deviceLocation: LocationAdapter = {
  hasPermission: async () => (await getForegroundPermissionsAsync()).granted,
  async getCachedPosition() {
    // getLastKnownPositionAsync rejects when the permission is not granted.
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
