import {
  forecastJugglerDistribution,
  isJuggler,
  MAX_FORECAST_DAYS,
  type FittedDistribution,
  type SlotModel,
} from '@rokuscope/shared';
import { useHallDays, useHallHistory } from './use-hall-history';

/**
 * `isForecast` is true when `shares` is a forecast from days before the date. It is absent when no such day is
 * saved, and `shares` is then the hall's fitted distribution.
 */
export type UnitDistribution = FittedDistribution & { isForecast?: boolean };

/**
 * Returns a function that gives a unit's setting distribution on `date`, from its hall's saved days. The function
 * returns null while the days are loading, when they contain no Juggler, and when `model` is not a Juggler.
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
