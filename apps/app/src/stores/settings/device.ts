import { LANGUAGES } from '@rokuscope/shared';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { getDeviceLanguage } from '@/i18n/languages';
import { StoredValue } from '@/storage/stored-value';

export const START_TABS = ['estimate', 'feed', 'halls', 'guide'] as const;

const deviceSchema = z.object({
  id: z.string(),
  onboarded: z.boolean(),
  startTab: z.enum(START_TABS),
  uiLanguage: z.enum(LANGUAGES),
  trackingAllowed: z.boolean(),
});

export type Device = z.infer<typeof deviceSchema>;

export const deviceValue = new StoredValue({
  name: 'preferences',
  scope: 'device',
  schema: deviceSchema,
});

const defaultDevice: Device = {
  id: randomUUID(),
  onboarded: false,
  startTab: 'estimate',
  uiLanguage: getDeviceLanguage(),
  trackingAllowed: false,
};

export function getDevice(): Device {
  return deviceValue.get() ?? defaultDevice;
}

export function updateDevice(changes: Partial<Device>): void {
  void deviceValue.set({ ...getDevice(), ...changes });
}
