import { PRIVACY_POLICY } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useDevice } from '@/hooks/settings/use-device';
import { useLanguage } from '@/hooks/use-language';
import { updateDevice } from '@/stores/settings/device';
import { PrivacySwitch } from './PrivacySwitch';

export function TrackingSwitch(): ReactElement {
  const language = useLanguage();
  const { trackingAllowed } = useDevice();
  return (
    <PrivacySwitch
      title={PRIVACY_POLICY.tracking.title[language]}
      description={PRIVACY_POLICY.tracking.body[language]}
      isOn={trackingAllowed}
      onChange={(isAllowed) => updateDevice({ trackingAllowed: isAllowed })}
    />
  );
}
