import { getTokyoDate, isJuggler, type SlotModel } from '@rokuscope/shared';
import { useState } from 'react';
import { useUnitDistributions, type UnitDistribution } from '@/hooks/hall-analysis/use-unit-distributions';
import { useTokyoDate } from '@/hooks/use-current-time';
import { getHallDefaults } from '@/stores/play-sessions/hall-defaults';
import type { HallReference } from '@/utils/halls/hall-reference';
import type { PlaySessionSetup } from '@/utils/play-sessions/play-session';

type DistributionChoice = Pick<PlaySessionSetup, 'hallTendency' | 'fittedDistribution'>;

type HallSetup = {
  values: Pick<PlaySessionSetup, 'hallId' | 'hallName'> & DistributionChoice;
  /** The fitted distribution that can be chosen, whether or not it is. */
  offeredDistribution: UnitDistribution | null;
  isDirty: boolean;
  /** Applies the tendency remembered for `hall`, or its fitted distribution. */
  changeHall: (hall: HallReference | null) => void;
  changeTendency: (choice: DistributionChoice) => void;
};

/**
 * Holds the hall and tendency of a session form. A stored `fittedDistribution` is kept until the player changes the
 * hall or the tendency. A forecast is also replaced when the unit or the model changes.
 */
export function useHallSetup(
  initialSetup: PlaySessionSetup & { startedAt?: string },
  model: SlotModel | undefined,
  isNew: boolean,
  unit: number | null,
): HallSetup {
  const [hall, setHall] = useState({ hallId: initialSetup.hallId, hallName: initialSetup.hallName });
  const [hallTendency, setHallTendency] = useState(initialSetup.hallTendency);
  const [fit, setFit] = useState<UnitDistribution | 'latest' | null>(
    isNew ? 'latest' : initialSetup.fittedDistribution,
  );
  const [isTendencyChosen, setIsTendencyChosen] = useState(false);
  const today = useTokyoDate();
  const date = initialSetup.startedAt ? getTokyoDate(new Date(initialSetup.startedAt)) : today;
  const getUnitDistribution = useUnitDistributions(hall.hallId, model, date);
  const latestFit = getUnitDistribution(unit);
  const isOtherUnit = unit !== initialSetup.unit || model?.id !== initialSetup.modelId;
  const chosenFit = fit === 'latest' || (fit?.isForecast && isOtherUnit) ? latestFit : fit;
  // A fit describes Jugglers only, so it is dropped when the session's machine is changed to another series.
  const fittedDistribution = model && isJuggler(model) ? chosenFit : null;
  const offeredDistribution = latestFit ?? fittedDistribution;

  function changeHall(nextHall: HallReference | null): void {
    const hallId = nextHall?.id ?? null;
    const key = { hallId, machineKind: initialSetup.machineKind };
    // A session that is already under way keeps its own tendency at a hall that has none stored.
    const defaults = getHallDefaults(key, isNew ? undefined : initialSetup);
    setHall({ hallId, hallName: nextHall?.name ?? null });
    if (!isTendencyChosen) {
      setHallTendency(defaults.hallTendency);
      setFit('latest');
    }
  }

  function changeTendency(choice: DistributionChoice): void {
    setIsTendencyChosen(true);
    setFit(choice.fittedDistribution && latestFit ? 'latest' : choice.fittedDistribution);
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
