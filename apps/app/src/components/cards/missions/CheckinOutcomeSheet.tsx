import { MAX_CHECKIN_ACCURACY_M } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Hall } from '@/api/generated/client';
import { ConfirmSheet, PermissionSheet } from '@/components/ui';
import type { CheckinOutcome } from '@/hooks/cards/use-checkin';
import { formatDistance } from '@/utils/format-distance';
import { CheckinSuccessSheet } from './CheckinSuccessSheet';
import { TooFarSheet } from './TooFarSheet';

type CheckinOutcomeSheetProps = {
  hall: Hall;
  outcome: CheckinOutcome;
  onRetry: () => void;
  onClose: () => void;
};

export function CheckinOutcomeSheet({
  hall,
  outcome,
  onRetry,
  onClose,
}: CheckinOutcomeSheetProps): ReactElement {
  const { t } = useTranslation();
  const retryProps = {
    variant: 'primary',
    confirmLabel: t('common.retry'),
    onConfirm: onRetry,
    onClose,
  } as const;

  switch (outcome.type) {
    case 'checkedIn':
      return <CheckinSuccessSheet hall={hall} onClose={onClose} />;
    case 'tooFar':
      return <TooFarSheet hall={hall} outcome={outcome} onRetry={onRetry} onClose={onClose} />;
    case 'denied':
      return (
        <PermissionSheet title={t('halls.denied')} message={t('missions.deniedBody')} onClose={onClose} />
      );
    case 'servicesOff':
      return (
        <ConfirmSheet
          title={t('halls.servicesOff')}
          message={t('missions.servicesOffBody')}
          {...retryProps}
        />
      );
    case 'noFix':
      return <ConfirmSheet title={t('halls.noFix')} message={t('missions.betterFix')} {...retryProps} />;
    case 'inaccurate': {
      const accuracyText = t('missions.accuracy', {
        accuracy: formatDistance(outcome.accuracyM),
        limit: formatDistance(MAX_CHECKIN_ACCURACY_M),
      });
      const message = `${accuracyText}\n\n${t('missions.betterFix')}`;
      return <ConfirmSheet title={t('errors.location_inaccurate')} message={message} {...retryProps} />;
    }
  }
}
