import { isJuggler, type FittedDistribution, type SlotModel } from '@rokuscope/shared';
import { useState } from 'react';
import { useFittedDistribution } from '@/hooks/hall-analysis/use-fitted-distribution';
import { getHallTerms } from '@/stores/play-sessions/hall-terms';
import type { HallReference } from '@/utils/halls/hall-reference';
import type { HallTerms, PlaySessionSetup } from '@/utils/play-sessions/play-session';

type DistributionChoice = Pick<PlaySessionSetup, 'hallTendency' | 'fittedDistribution'>;

type HallSetup = {
  values: Pick<PlaySessionSetup, 'hallId' | 'hallName'> & DistributionChoice;
  /** The fitted distribution that can be chosen, whether or not it is. */
  offeredDistribution: FittedDistribution | null;
  isDirty: boolean;
  /** Applies the tendency remembered for `hall`, or its fitted distribution, and returns the remembered terms. */
  changeHall: (hall: HallReference | null) => HallTerms;
  changeTendency: (choice: DistributionChoice) => void;
};

/** The hall and tendency of a session form. A session keeps its stored fit until the player chooses again. */
export function useHallSetup(
  initialSetup: PlaySessionSetup,
  model: SlotModel | undefined,
  isNew: boolean,
): HallSetup {
  const [hall, setHall] = useState({ hallId: initialSetup.hallId, hallName: initialSetup.hallName });
  const [hallTendency, setHallTendency] = useState(initialSetup.hallTendency);
  const [fit, setFit] = useState<FittedDistribution | 'latest' | null>(
    isNew ? 'latest' : initialSetup.fittedDistribution,
  );
  const [isTendencyChosen, setIsTendencyChosen] = useState(false);
  const latestFit = useFittedDistribution(hall.hallId, model);
  const chosenFit = fit === 'latest' ? latestFit : fit;
  // A fit describes Jugglers only, so it is dropped when the session's machine is changed to another series.
  const fittedDistribution = model && isJuggler(model) ? chosenFit : null;
  const offeredDistribution = latestFit ?? fittedDistribution;

  function changeHall(nextHall: HallReference | null): HallTerms {
    const hallId = nextHall?.id ?? null;
    const key = { hallId, machineKind: initialSetup.machineKind };
    // A session that is already under way keeps its own terms at a hall that has none stored.
    const terms = getHallTerms(key, isNew ? undefined : initialSetup);
    setHall({ hallId, hallName: nextHall?.name ?? null });
    if (!isTendencyChosen) {
      setHallTendency(terms.hallTendency);
      setFit('latest');
    }
    return terms;
  }

  function changeTendency(choice: DistributionChoice): void {
    setIsTendencyChosen(true);
    setFit(choice.fittedDistribution);
    setHallTendency(choice.hallTendency);
  }

  return {
    values: { ...hall, hallTendency, fittedDistribution },
    offeredDistribution,
    isDirty: hall.hallId !== initialSetup.hallId || isTendencyChosen,
    changeHall,
    changeTendency,
  };
}
