import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Position } from '@/adapters/location';
import type { Hall } from '@/api/generated/client';
import { Button } from '@/components/ui';
import { useRequireMember } from '@/hooks/account/use-account';
import { useCheckin } from '@/hooks/cards/use-checkin';
import { useIsOnline } from '@/hooks/use-is-online';
import { CheckinOutcomeSheet } from './CheckinOutcomeSheet';

type CheckinButtonProps = { hall: Hall; onLocate: (position: Position) => void };

/** Fills the remaining width of a ScreenFooter. */
export function CheckinButton({ hall, onLocate }: CheckinButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const requireMember = useRequireMember();
  const { checkIn, isPending, isCheckedInToday, outcome, dismissOutcome } = useCheckin(hall.id, onLocate);
  return (
    <>
      <Button
        variant={isCheckedInToday ? 'secondary' : 'primary'}
        icon={isCheckedInToday ? 'checkmark-circle' : 'location'}
        label={t(isCheckedInToday ? 'missions.checkedInToday' : 'missions.checkIn')}
        onPress={() => requireMember(checkIn)}
        isLoading={isPending}
        isDisabled={!isOnline || isCheckedInToday}
        className="flex-1"
      />
      {outcome && (
        <CheckinOutcomeSheet hall={hall} outcome={outcome} onRetry={checkIn} onClose={dismissOutcome} />
      )}
    </>
  );
}
