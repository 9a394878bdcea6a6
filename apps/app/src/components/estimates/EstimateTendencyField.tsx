import type { SlotModel } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTendencyLabel } from '@/hooks/estimates/use-tendency-label';
import { useFittedDistribution } from '@/hooks/hall-analysis/use-fitted-distribution';
import { getOrCreateEstimate } from '@/stores/estimates/estimates';
import { saveHallTerms } from '@/stores/play-sessions/hall-terms';
import { updatePlaySession } from '@/stores/play-sessions/play-sessions';
import type { LabelledSnapshot, PlaySession } from '@/utils/play-sessions/play-session';
import { HallTendencyField, type TendencyChoice } from './HallTendencyField';

type EstimateTendencyFieldProps = {
  session: PlaySession;
  model: SlotModel;
  snapshot: LabelledSnapshot;
  onEstimate: (estimateId: string) => void;
};

/** Changes the session's hall tendency and estimates `snapshot` again under it. */
export function EstimateTendencyField({
  session,
  model,
  snapshot,
  onEstimate,
}: EstimateTendencyFieldProps): ReactElement {
  const offeredDistribution = useFittedDistribution(session.hallId, model) ?? session.fittedDistribution;
  const label = useTendencyLabel(snapshot, snapshot.fittedDayCount);

  function changeTendency(choice: TendencyChoice): void {
    const hallTendency = choice === 'fitted' ? session.hallTendency : choice;
    const fittedDistribution = choice === 'fitted' ? offeredDistribution : null;
    const fit = {
      settingDistribution: fittedDistribution?.shares,
      fittedDayCount: fittedDistribution?.dayCount,
    };
    updatePlaySession(session.id, { hallTendency, fittedDistribution });
    saveHallTerms({ ...session, hallTendency });
    onEstimate(getOrCreateEstimate(session.id, model, { ...snapshot, hallTendency, ...fit }).id);
  }

  return (
    <HallTendencyField
      value={snapshot.settingDistribution ? 'fitted' : (snapshot.hallTendency ?? 'uniform')}
      valueLabel={label}
      fittedDistribution={offeredDistribution}
      onChange={changeTendency}
    />
  );
}
