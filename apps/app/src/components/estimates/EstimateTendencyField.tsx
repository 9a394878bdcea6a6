import type { SlotModel } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useUnitDistributions } from '@/hooks/hall-analysis/use-unit-distributions';
import { getOrCreateEstimate } from '@/stores/estimates/estimates';
import { saveHallDefaults } from '@/stores/play-sessions/hall-defaults';
import { updatePlaySession } from '@/stores/play-sessions/play-sessions';
import type { PlaySession } from '@/utils/play-sessions/play-session';
import { createSessionSnapshot } from '@/utils/play-sessions/session-snapshot';
import { getSessionDate } from '@/utils/play-sessions/session-times';
import { HallTendencyField, type DistributionChoice } from './HallTendencyField';

type EstimateTendencyFieldProps = {
  session: PlaySession;
  model: SlotModel;
  onEstimate: (estimateId: string) => void;
};

/** Changes the setting distribution of `session` and stores a new estimate. The session's snapshot must be valid. */
export function EstimateTendencyField({
  session,
  model,
  onEstimate,
}: EstimateTendencyFieldProps): ReactElement {
  const getUnitDistribution = useUnitDistributions(session.hallId, model, getSessionDate(session));
  const offeredDistribution = getUnitDistribution(session.unit) ?? session.fittedDistribution;

  function changeDistribution(choice: DistributionChoice): void {
    const changedSession = { ...session, ...choice };
    updatePlaySession(session.id, choice);
    saveHallDefaults(changedSession);
    onEstimate(getOrCreateEstimate(session.id, model, createSessionSnapshot(changedSession)).id);
  }

  return (
    <HallTendencyField
      model={model}
      value={session}
      offeredDistribution={offeredDistribution}
      onChange={changeDistribution}
    />
  );
}
