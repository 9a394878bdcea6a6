import type { Language } from '@rokuscope/shared';
import { useDevice } from './use-device';

export function useLanguage(): Language {
  return useDevice().uiLanguage;
}
