import type { Language } from '@rokuscope/shared';
import { useDevice } from '@/hooks/settings/use-device';

export function useLanguage(): Language {
  return useDevice().uiLanguage;
}
