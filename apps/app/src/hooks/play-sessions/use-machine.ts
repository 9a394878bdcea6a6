import type { Counter, SlotModel } from '@rokuscope/shared';
import { useTranslation } from 'react-i18next';
import { useModel } from '@/hooks/models/use-models';
import { useLanguage } from '@/hooks/use-language';
import { getShortModelName } from '@/i18n/catalog-labels';
import { getSessionCounters } from '@/utils/play-sessions/counter-layout';
import type { MachineSelection } from '@/utils/play-sessions/play-session';

/** What the screens show of a session's machine, whether or not the catalogue lists it. */
export type SessionMachine = {
  name: string;
  /** Undefined for a pachinko or unlisted machine, which has no estimate. */
  slotModel: SlotModel | undefined;
  counters: Counter[];
  gamesLabel: string;
};

export function useMachine({ modelId, modelName, machineKind }: MachineSelection): SessionMachine {
  const { t } = useTranslation();
  const language = useLanguage();
  const model = useModel(modelId);
  const slotModel = model?.kind === 'slot' ? model : undefined;
  return {
    name: model ? getShortModelName(model, language) : modelName,
    slotModel,
    counters: getSessionCounters(machineKind, slotModel),
    gamesLabel: t(
      machineKind === 'pachinko' ? 'counter.spins' : `counter.${slotModel?.gameBasis ?? 'totalGames'}`,
    ),
  };
}
