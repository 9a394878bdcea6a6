import {
  forecastJugglerDistribution,
  isJuggler,
  MAX_FORECAST_DAYS,
  type FittedDistribution,
  type SlotModel,
} from '@rokuscope/shared';
import { useHallDays, useHallHistory } from './use-hall-history';

/** `isForecast` is absent when the hall's only saved Juggler days are not earlier than the date. */
export type UnitDistribution = FittedDistribution & { isForecast?: boolean };

/**
 * Returns a function that gives a unit's setting distribution on `date`, from its hall's saved days. The function
 * returns null while they are loading, when they have no Juggler, and when `model` is no Juggler.
 */
export function useUnitDistributions(
  hallId: string | null,
  model: SlotModel | undefined,
  date: string,
): (unit: number | null) => UnitDistribution | null {
  const savedDays = useHallDays(model && isJuggler(model) ? hallId : null);
  const earlierDays = savedDays.filter((day) => day.date < date);
  const usedDays = earlierDays.length > 0 ? earlierDays : savedDays;
  const { history, isLoading } = useHallHistory(usedDays.slice(0, MAX_FORECAST_DAYS));

  return (unit) => {
    if (!model || !history?.hallSettingDistribution || isLoading) return null;
    const forecast = forecastJugglerDistribution(history, date, model.id, unit);
    if (forecast) return { ...forecast, isForecast: true };
    const dayCount = history.days.filter(({ sums }) => sums.juggler).length;
    return { shares: history.hallSettingDistribution, dayCount };
  };
}
