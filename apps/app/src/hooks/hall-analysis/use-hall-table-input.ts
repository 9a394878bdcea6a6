import { createModelMatcher, type HallRow } from '@rokuscope/shared';
import { useState } from 'react';
import { useModels } from '@/hooks/models/use-models';
import { amendHallTable } from '@/utils/hall-analysis/table/amend-hall-table';
import type { ColumnMapping } from '@/utils/hall-analysis/table/columns';
import { parseHallTable, type HallTable } from '@/utils/hall-analysis/table/parse-hall-table';

export type HallTableInput = {
  text: string;
  changeText: (text: string) => void;
  /** Keeps the rows read so far and starts on `text`. Returns false while one of them has no model. */
  addPage: (text: string) => boolean;
  /** The model of the rows that name none. */
  modelName: string;
  changeModelName: (modelName: string) => void;
  changeColumns: (columns: ColumnMapping) => void;
  /** The rows that are not in `text`: those of earlier pages and of the row form. */
  addedRows: HallRow[];
  addFormRow: (row: HallRow) => void;
  removeAddedRow: (unit: number) => void;
  /** Removes every pasted page. */
  clearPages: () => void;
  /** The text and the added rows together. */
  table: HallTable;
  isEmpty: boolean;
};

export function useHallTableInput(): HallTableInput {
  const matchModel = createModelMatcher(useModels());
  const [text, setText] = useState('');
  const [modelName, setModelName] = useState('');
  const [columns, setColumns] = useState<ColumnMapping>();
  const [formRows, setFormRows] = useState<HallRow[]>([]);
  const [earlierPageRows, setEarlierPageRows] = useState<HallRow[]>([]);
  const parsedTable = parseHallTable(text, {
    columns,
    isModelName: (name) => matchModel(name) !== undefined,
  });

  // A unit that is pasted or typed again takes its newest figures.
  const currentUnits = new Set([...parsedTable.rows, ...formRows].map(({ unit }) => unit));
  const addedRows = [...earlierPageRows.filter(({ unit }) => !currentUnits.has(unit)), ...formRows];
  const table = amendHallTable(parsedTable, addedRows, modelName.trim());

  function changeText(nextText: string): void {
    // A corrected mapping outlives edits, but not a change of the first line, which means another table.
    if (nextText.split('\n', 1)[0] !== text.split('\n', 1)[0]) setColumns(undefined);
    if (nextText === '') setModelName('');
    setText(nextText);
  }

  // Pages are parsed separately, so that one page's model name or heading never applies to the next.
  function addPage(pageText: string): boolean {
    if (table.rows.some((row) => row.modelName === '')) return false;
    if (parsedTable.rows.length === 0) {
      changeText(text.trim() === '' ? pageText : `${text}\n${pageText}`);
      return true;
    }
    setEarlierPageRows(table.rows);
    setFormRows([]);
    setModelName('');
    changeText(pageText);
    return true;
  }

  function removeAddedRow(unit: number): void {
    setFormRows(formRows.filter((row) => row.unit !== unit));
    setEarlierPageRows(earlierPageRows.filter((row) => row.unit !== unit));
  }

  function clearPages(): void {
    setEarlierPageRows([]);
    changeText('');
  }

  return {
    text,
    changeText,
    addPage,
    modelName,
    changeModelName: setModelName,
    changeColumns: setColumns,
    addedRows,
    addFormRow: (row) => setFormRows([...formRows.filter(({ unit }) => unit !== row.unit), row]),
    removeAddedRow,
    clearPages,
    table,
    isEmpty: text.trim() === '' && addedRows.length === 0,
  };
}
