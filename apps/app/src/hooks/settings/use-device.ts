import { useSyncExternalStore } from 'react';
import { deviceCollection, getDevice, type Device } from '@/stores/settings/device';

export function useDevice(): Device {
  return useSyncExternalStore(deviceCollection.subscribe, getDevice);
}
