import type { SlotModel } from '@rokuscope/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTokyoDate } from '@/hooks/use-current-time';
import { useStoredValue } from '@/hooks/use-records';
import { isSameSeatList, saveSeatList, seatListsValue } from '@/stores/hall-analysis/seat-lists';
import {
  listCountedCeilings,
  type Seat,
  type SeatField,
  type SeatList,
} from '@/utils/hall-analysis/seats/seats';
import type { HallReference } from '@/utils/halls/hall-reference';

export type SeatListState = {
  list: SeatList;
  changeSeats: (seats: Seat[]) => void;
  /** Moves the current seats to `hall`, unless that hall already has seats for this model. */
  changeHall: (hall: HallReference | null) => void;
  /** Switches to the list of `modelId`. The current model's list stays stored. */
  changeModel: (modelId: string | null) => void;
};

type Selection = Partial<Pick<SeatList, 'hall' | 'modelId'>>;

/**
 * Returns today's seat list for `initialSelection`. An undefined hall or modelId is taken from today's most recently
 * saved list. Without such a list, the hall is `defaultHall`.
 */
export function useSeatList(initialSelection: Selection, defaultHall: HallReference | null): SeatListState {
  const date = useTokyoDate();
  const lists = (useStoredValue(seatListsValue)?.lists ?? []).filter((list) => list.date === date);
  const [selection, setSelection] = useState(initialSelection);
  const hall = selection.hall === undefined ? (lists.at(0) ?? { hall: defaultHall }).hall : selection.hall;
  const modelId = selection.modelId ?? lists.at(0)?.modelId ?? null;

  function getList(listHall: HallReference | null): SeatList {
    const key = { date, hall: listHall, modelId };
    return lists.find((list) => isSameSeatList(list, key)) ?? { ...key, seats: [] };
  }

  const list = getList(hall);

  function changeHall(nextHall: HallReference | null): void {
    if (getList(nextHall).seats.length === 0) {
      saveSeatList({ ...list, seats: [] });
      saveSeatList({ ...list, hall: nextHall });
    }
    setSelection({ hall: nextHall, modelId });
  }

  return {
    list,
    changeSeats: (seats) => saveSeatList({ ...list, seats }),
    changeHall,
    changeModel: (nextModelId) => setSelection({ hall, modelId: nextModelId }),
  };
}

export function useSeatFieldLabel(model: SlotModel): (field: SeatField) => string {
  const { t } = useTranslation();
  const countUnit = listCountedCeilings(model).at(0)?.countUnit ?? 'games';
  return (field) => {
    if (field === 'ceilingCount') return t(`seats.${countUnit}Count`);
    if (field === 'misses') return t('seats.missesCount');
    return t(field === 'unit' ? 'seats.unit' : `hallAnalysis.${field}`);
  };
}
