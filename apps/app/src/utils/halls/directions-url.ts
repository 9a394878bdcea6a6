import { Platform } from 'react-native';
import type { Hall } from '@/api/generated/client';

/** Opens Apple Maps on iOS, and on Android whichever map app handles geo: URIs. */
export function getDirectionsUrl(
  { name, address, lat, lng, isLocationApproximate }: Hall,
  platform = Platform.OS,
): string {
  const destination = isLocationApproximate ? encodeURIComponent(`${name} ${address}`) : `${lat},${lng}`;
  return platform === 'android' ? `geo:0,0?q=${destination}` : `https://maps.apple.com/?daddr=${destination}`;
}

export function getPinUrl({ lat, lng }: Pick<Hall, 'lat' | 'lng'>): string {
  return Platform.OS === 'android' ? `geo:0,0?q=${lat},${lng}` : `https://maps.apple.com/?q=${lat},${lng}`;
}
