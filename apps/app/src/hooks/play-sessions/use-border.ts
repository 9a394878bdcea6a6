import { useModel } from '@/hooks/models/use-models';
import type { PlaySession } from '@/utils/play-sessions/play-session';
import { scaleBorder } from '@/utils/play-sessions/spin-rate';

/** Returns the catalogue's equal-exchange border at the session's lending rate, if the model has one. */
export function useCatalogBorder({ modelId, lendingRate }: PlaySession): number | undefined {
  const model = useModel(modelId);
  const border = model?.kind === 'pachinko' ? model.pachinko.borderSpinsPer1000Yen : undefined;
  return border ? scaleBorder(border, lendingRate) : undefined;
}
