import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/hooks/settings/use-device';
import { updateDevice } from '@/stores/settings/device';
import { PrivacySwitch } from './PrivacySwitch';

export function TrackingSwitch(): ReactElement {
  const { t } = useTranslation();
  const { trackingAllowed } = useDevice();
  return (
    <PrivacySwitch
      title={t('more.tracking')}
      description={t('more.trackingBody')}
      isOn={trackingAllowed}
      onChange={(isAllowed) => updateDevice({ trackingAllowed: isAllowed })}
    />
  );
}
