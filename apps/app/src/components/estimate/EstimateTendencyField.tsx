import type { HallTendency, PlaySessionSnapshot, SlotModel } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { getOrCreateEstimate } from '@/stores/estimates';
import { saveHallTerms } from '@/stores/hall-terms';
import { updatePlaySession } from '@/stores/play-sessions';
import type { PlaySession } from '@/utils/play-session/play-session';
import { HallTendencyField } from './HallTendencyField';

type EstimateTendencyFieldProps = {
  session: PlaySession;
  model: SlotModel;
  snapshot: PlaySessionSnapshot;
  onEstimate: (estimateId: string) => void;
};

/** Changes the session's hall tendency and estimates `snapshot` again under it. */
export function EstimateTendencyField({
  session,
  model,
  snapshot,
  onEstimate,
}: EstimateTendencyFieldProps): ReactElement {
  function changeHallTendency(hallTendency: HallTendency): void {
    updatePlaySession(session.id, { hallTendency, fittedDistribution: null });
    saveHallTerms({ ...session, hallTendency });
    onEstimate(
      getOrCreateEstimate(session.id, model, { ...snapshot, hallTendency, settingDistribution: undefined })
        .id,
    );
  }

  return <HallTendencyField value={snapshot.hallTendency ?? 'uniform'} onChange={changeHallTendency} />;
}
