import { normalizeSearchText } from '@rokuscope/shared';
import { useState } from 'react';
import { useTokyoDate } from '@/hooks/use-current-time';
import { findHallByName } from '@/utils/hall-analysis/find-hall-by-name';
import { collectInputDays, listStatedValues, type InputDay } from '@/utils/hall-analysis/input-days';
import type { TableRow } from '@/utils/hall-analysis/table/line-reader';
import { createPrivateHall, type HallReference } from '@/utils/halls/hall-reference';

export type InputDestination = {
  /**
   * `hall` applies to every row when the input states at most one hall name, and otherwise only to the rows that
   * state none. The same holds for `date`.
   */
  hall: HallReference | null;
  date: string;
  changeHall: (hall: HallReference | null) => void;
  changeDate: (date: string) => void;
  statedHallNames: string[];
  statedDates: string[];
  isHallUsed: boolean;
  isDateUsed: boolean;
  /** The hall under which the rows that state `name` are saved, when the input states several. */
  getNamedHall: (name: string) => HallReference;
  changeNamedHall: (name: string, hall: HallReference) => void;
  days: InputDay[];
};

/**
 * Assigns a hall and a date to each of `tables`. A stated hall name resolves to the first match in `knownHalls`, or
 * else to its only match in `listedHalls`, or else to a new private hall.
 */
export function useInputDestination(
  tables: TableRow[][],
  initialHall: HallReference | null,
  knownHalls: HallReference[],
  listedHalls: HallReference[] | undefined,
): InputDestination {
  const today = useTokyoDate();
  const [chosenHall, setChosenHall] = useState(initialHall);
  const [chosenDate, setChosenDate] = useState<string>();
  const [hallsByName, setHallsByName] = useState(new Map<string, HallReference>());
  const statedHallNames = listStatedValues(tables, 'hallName');
  const statedDates = listStatedValues(tables, 'date');
  const hasSeveralHalls = statedHallNames.length > 1;
  const hasSeveralDates = statedDates.length > 1;

  function getNamedHall(name: string): HallReference {
    const normalizedName = normalizeSearchText(name);
    const halls = chosenHall ? [chosenHall, ...knownHalls] : knownHalls;
    return (
      hallsByName.get(name) ??
      halls.find((knownHall) => normalizeSearchText(knownHall.name) === normalizedName) ??
      (listedHalls && findHallByName(listedHalls, name)) ??
      createPrivateHall(name)
    );
  }

  const hall = chosenHall ?? (statedHallNames.length === 1 ? getNamedHall(statedHallNames[0]) : null);
  const date = chosenDate ?? (statedDates.length === 1 ? statedDates[0] : today);
  return {
    hall,
    date,
    changeHall: setChosenHall,
    changeDate: setChosenDate,
    statedHallNames,
    statedDates,
    isHallUsed: !hasSeveralHalls || tables.some(([row]) => !row.hallName),
    isDateUsed: !hasSeveralDates || tables.some(([row]) => !row.date),
    getNamedHall,
    changeNamedHall: (name, namedHall) => setHallsByName(new Map(hallsByName).set(name, namedHall)),
    days: collectInputDays(tables, (row) => ({
      hall: hasSeveralHalls && row.hallName ? getNamedHall(row.hallName) : hall,
      date: hasSeveralDates && row.date ? row.date : date,
    })),
  };
}
