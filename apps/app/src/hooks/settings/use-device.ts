import { useSyncExternalStore } from 'react';
import { deviceValue, getDevice, type Device } from '@/stores/settings/device';

export function useDevice(): Device {
  return useSyncExternalStore(deviceValue.subscribe, getDevice);
}
