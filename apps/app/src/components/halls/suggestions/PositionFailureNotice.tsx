import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components/ui';
import type { PositionFailure } from '@/hooks/halls/use-accurate-position';

type PositionFailureNoticeProps = { failure: PositionFailure };

export function PositionFailureNotice({ failure }: PositionFailureNoticeProps): ReactElement {
  const { t } = useTranslation();
  if (failure === 'denied' || failure === 'servicesOff') {
    return (
      <Notice tone="warning" icon="locate" message={t(`halls.${failure}`)}>
        <Button variant="secondary" size="small" label={t('common.openSettings')} onPress={openSettings} />
      </Notice>
    );
  }
  return (
    <Notice
      tone="warning"
      icon="locate"
      title={t(failure === 'noFix' ? 'halls.noFix' : 'errors.location_inaccurate')}
      message={t('missions.betterFix')}
    />
  );
}
