import {
  calculateBalance,
  convertMedalsToYen,
  getModelMatcher,
  normalizeSearchText,
  type MachineModel,
} from '@rokuscope/shared';
import { createPrivateHall, type HallReference } from '@/utils/halls/hall-reference';
import {
  createMachineSelection,
  type MachineSelection,
  type PlaySession,
} from '@/utils/play-sessions/play-session';
import { createTokyoTime, getSessionDate } from '@/utils/play-sessions/session-times';
import type { ResultFields } from '../result-session';
import type { BalanceRow } from './read-row';

/** Pachinko model names begin with their type code. */
const PACHINKO_NAME_PATTERN = /^(CRA?|PA?|e)F?(?![A-Za-z])/;

type RowAmounts = Pick<BalanceRow, 'date' | 'investmentYen' | 'payoutYen'>;

function getAmountsKey({ date, investmentYen, payoutYen }: RowAmounts): string {
  return `${date}/${investmentYen}/${payoutYen}`;
}

/** Removes the rows whose date and amounts equal those of one of `sessions`. Each session removes at most one row. */
export function omitRecordedRows(rows: BalanceRow[], sessions: PlaySession[]): BalanceRow[] {
  const countsByKey = new Map<string, number>();
  for (const session of sessions) {
    const key = getAmountsKey({ date: getSessionDate(session), ...calculateBalance(session) });
    countsByKey.set(key, (countsByKey.get(key) ?? 0) + 1);
  }
  return rows.filter((row) => {
    const key = getAmountsKey(row);
    const remainingCount = countsByKey.get(key) ?? 0;
    countsByKey.set(key, remainingCount - 1);
    return remainingCount <= 0;
  });
}

function getAmountFields({ investmentYen, payoutYen, medals }: BalanceRow): Partial<PlaySession> {
  if (!medals) return { investment: investmentYen, receivedYen: payoutYen };
  const { carried, payout, ...rates } = medals;
  return {
    ...rates,
    investment: investmentYen - convertMedalsToYen(carried, rates.exchangeRate),
    investmentMedals: carried,
    ...(payout === undefined ? { receivedYen: payoutYen } : { payout }),
  };
}

/** Returns a function that computes `getValue` once for each distinct `key`. */
function createCache<Value>(): (key: string, getValue: () => Value) => Value {
  const values = new Map<string, Value>();
  return (key, getValue) => {
    const value = values.get(key) ?? getValue();
    values.set(key, value);
    return value;
  };
}

/** Links names to the catalogue's models and to `knownHalls`. Any other hall becomes a private one. */
export function convertRowsToResults(
  rows: BalanceRow[],
  models: MachineModel[],
  knownHalls: HallReference[],
): Omit<ResultFields, 'id'>[] {
  const findSlotModel = getModelMatcher(models);
  const pachinkoModelsByName = new Map(
    models
      .filter(({ kind }) => kind === 'pachinko')
      .flatMap((model) =>
        [model.name, model.nameEn].map((name) => [normalizeSearchText(name), model] as const),
      ),
  );
  const hallsByName = new Map(knownHalls.map((hall) => [normalizeSearchText(hall.name), hall]));
  const getCachedMachine = createCache<MachineSelection>();
  const getCachedHall = createCache<HallReference>();

  function findMachine({ modelName, machineKind: statedKind }: BalanceRow): MachineSelection {
    const pachinkoModel = pachinkoModelsByName.get(normalizeSearchText(modelName));
    const hasPachinkoName =
      pachinkoModel !== undefined || PACHINKO_NAME_PATTERN.test(modelName.normalize('NFKC'));
    const machineKind = statedKind ?? (hasPachinkoName ? 'pachinko' : 'slot');
    const model = machineKind === 'pachinko' ? pachinkoModel : findSlotModel(modelName);
    return model ? createMachineSelection(model) : { modelId: null, modelName, machineKind };
  }

  function findHall({ hallName }: BalanceRow): HallReference {
    return hallsByName.get(normalizeSearchText(hallName)) ?? createPrivateHall(hallName);
  }

  return rows.map((row) => {
    const { date, startMinutes = 0, playedMinutes, tags, memo } = row;
    const hall = row.hallName ? getCachedHall(row.hallName, () => findHall(row)) : undefined;
    return {
      ...getCachedMachine(`${row.machineKind}/${row.modelName}`, () => findMachine(row)),
      ...getAmountFields(row),
      hallId: hall?.id ?? null,
      hallName: hall?.name ?? null,
      unit: row.unit ?? null,
      startedAt: createTokyoTime(date, startMinutes),
      endedAt: playedMinutes ? createTokyoTime(date, startMinutes + playedMinutes) : null,
      tags,
      memo,
    };
  });
}
