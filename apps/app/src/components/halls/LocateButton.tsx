import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, PermissionSheet } from '@/components/ui';
import type { UserPosition } from '@/hooks/halls/use-user-position';
import { showToast } from '@/utils/toast';

type LocateButtonProps = Pick<UserPosition, 'requestPosition'> & { onLocate: () => void };

/** Floats in the bottom right corner of the map. */
export function LocateButton({ requestPosition, onLocate }: LocateButtonProps): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<'idle' | 'locating' | 'denied'>('idle');

  async function locateUser(): Promise<void> {
    setStatus('locating');
    const result = await requestPosition();
    setStatus(result === 'denied' ? 'denied' : 'idle');
    if (typeof result !== 'string') onLocate();
    else if (result !== 'denied') showToast('error', t(`halls.${result}`));
  }

  return (
    <>
      <IconButton
        variant="filled"
        icon="navigate"
        color="info"
        label={t('halls.locate')}
        isDisabled={status === 'locating'}
        onPress={locateUser}
        className="absolute bottom-3 right-4"
      />
      {status === 'denied' && (
        <PermissionSheet
          title={t('halls.denied')}
          message={t('halls.enableLocationBody')}
          onClose={() => setStatus('idle')}
        />
      )}
    </>
  );
}
