import type { LocationAdapter } from '@/adapters/location';

const FIX_TIMEOUT_MS = 5000;

export const browserLocation: LocationAdapter = {
  hasPermission: async () => (await navigator.permissions.query({ name: 'geolocation' })).state === 'granted',
  getCachedPosition: async () => undefined,
  getPosition: () =>
    new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy }),
        (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'noFix'),
        { timeout: FIX_TIMEOUT_MS },
      ),
    ),
};
