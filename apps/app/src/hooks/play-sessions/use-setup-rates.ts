import type { MedalRates } from '@rokuscope/shared';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useFormState, type UseFormReturn } from 'react-hook-form';
import { getHallDefaults } from '@/stores/play-sessions/hall-defaults';
import { RATE_NAMES } from '@/utils/balance/amount-form';
import { canCarryMedals } from '@/utils/balance/carry';
import { parseNumberFields } from '@/utils/parse-number-fields';
import type { PlaySession } from '@/utils/play-sessions/play-session';

/** `fallback` names the rates that apply at a hall that has none remembered. */
type ApplyHallRates = (hallId: string | null, fallback: 'current' | 'default') => void;

/**
 * Resets the form's rate fields when `machineKind` or `carrySource` changes. Returns the function to call when the
 * hall changes.
 */
export function useSetupRates(
  form: UseFormReturn<Record<string, string>>,
  { hallId: currentHallId, machineKind }: Pick<PlaySession, 'hallId' | 'machineKind'>,
  carrySource: PlaySession | undefined,
): ApplyHallRates {
  const { dirtyFields } = useFormState({ control: form.control });
  const areRatesTyped = RATE_NAMES.some((name) => dirtyFields[name]);
  const previousKindRef = useRef(machineKind);

  function resetRates(rates: MedalRates): void {
    for (const name of RATE_NAMES) form.resetField(name, { defaultValue: String(rates[name]) });
  }

  function findCarryRates(hallId: string | null): MedalRates | undefined {
    return carrySource && canCarryMedals(carrySource, { ...carrySource, hallId, machineKind })
      ? carrySource
      : undefined;
  }

  const updateRates = useEffectEvent(() => {
    const carryRates = findCarryRates(currentHallId);
    // Medal and ball rates differ, so a change of machineKind replaces even typed rates.
    if (previousKindRef.current !== machineKind)
      resetRates(carryRates ?? getHallDefaults({ hallId: currentHallId, machineKind }));
    else if (carryRates && !areRatesTyped) resetRates(carryRates);
    previousKindRef.current = machineKind;
  });
  useEffect(() => updateRates(), [machineKind, carrySource?.id]);

  return (hallId, fallback) => {
    if (areRatesTyped) return;
    const { lendingRate, exchangeRate } = parseNumberFields(form.getValues());
    const fallbackRates = fallback === 'current' ? { lendingRate, exchangeRate } : undefined;
    resetRates(findCarryRates(hallId) ?? getHallDefaults({ hallId, machineKind }, fallbackRates));
  };
}
