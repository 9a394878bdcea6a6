import { useTranslation } from 'react-i18next';
import { useModel } from '@/hooks/models/use-models';
import { useLanguage } from '@/hooks/use-language';
import { getShortModelName } from '@/i18n/catalog-labels';
import { formatNumber } from '@/utils/format-number';
import type { MachineKind, MachineSelection } from '@/utils/play-sessions/play-session';

/** A result without a machine is named after its kind. */
export function useShortMachineName({ modelId, modelName, machineKind }: MachineSelection): string {
  const { t } = useTranslation();
  const language = useLanguage();
  const model = useModel(modelId);
  if (model) return getShortModelName(model, language);
  return modelName || t(machineKind === 'pachinko' ? 'playSessions.pachinko' : 'balance.noMachine');
}

/** Returns a function that adds the unit, medals or balls, to a count. */
export function useMedalFormat(machineKind: MachineKind): (medalCount: number) => string {
  const { t } = useTranslation();
  return (medalCount) =>
    t(`money.${machineKind}Amount`, { count: medalCount, amount: formatNumber(medalCount) });
}

/** Returns a function that formats a number of minutes as hours and minutes. */
export function useDurationFormat(): (totalMinutes: number) => string {
  const { t } = useTranslation();
  return (totalMinutes) => {
    const parts = { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
    return t(parts.hours > 0 ? 'playSessions.hoursAndMinutes' : 'playSessions.minutes', parts);
  };
}
