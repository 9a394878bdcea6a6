import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Hall } from '@/api/generated/client';
import { BottomSheet, Notice } from '@/components/ui';
import { useMissions } from '@/hooks/cards/use-missions';
import { MissionCard } from './MissionCard';

type CheckinSuccessSheetProps = { hall: Hall; onClose: () => void };

export function CheckinSuccessSheet({ hall, onClose }: CheckinSuccessSheetProps): ReactElement {
  const { t } = useTranslation();
  const { data: missions = [] } = useMissions(hall.id);
  return (
    <BottomSheet title={t('missions.checkinSuccess')} onClose={onClose}>
      <Notice tone="success" icon="checkmark-circle" title={hall.name} message={t('missions.oncePerDay')} />
      {missions
        .filter((mission) => mission.state !== 'claimed')
        .map((mission) => (
          <MissionCard key={mission.id} mission={mission} onClaimed={onClose} />
        ))}
    </BottomSheet>
  );
}
