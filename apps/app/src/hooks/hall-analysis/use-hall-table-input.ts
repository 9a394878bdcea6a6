import { getModelMatcher, type HallRow } from '@rokuscope/shared';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useModels } from '@/hooks/models/use-models';
import type { ColumnMapping } from '@/utils/hall-analysis/table/columns';
import type { TableRow } from '@/utils/hall-analysis/table/line-reader';
import type { HeadingChoice } from '@/utils/hall-analysis/table/model-headings';
import {
  parseHallTable,
  parseHallTableInSteps,
  type HallTable,
} from '@/utils/hall-analysis/table/parse-hall-table';
import { runInSlices } from '@/utils/run-in-slices';

/**
 * A longer text is moved from the input into `pastes`, because a native input lays out all its text on every change.
 */
const MAX_EDITABLE_LENGTH = 4000;

export type TableCorrections = {
  columns?: ColumnMapping;
  headingChoices?: HeadingChoice[];
  /** The model of the rows that name none. */
  modelName?: string;
};

/** Each paste is parsed alone, so that its columns and headings never apply to another. */
export type Paste = {
  id: string;
  fileName?: string;
  text: string;
  corrections: TableCorrections;
  /** Undefined while the text is being parsed. */
  table?: HallTable;
};

export type HallTableInput = {
  pastes: Paste[];
  addPaste: (text: string, fileName?: string) => void;
  correctPaste: (paste: Paste, corrections: TableCorrections) => void;
  removePaste: (paste: Paste) => void;
  typed: { text: string; corrections: TableCorrections; table: HallTable };
  changeText: (text: string) => void;
  correctText: (corrections: TableCorrections) => void;
  formRows: HallRow[];
  addFormRow: (row: HallRow) => void;
  removeFormRow: (unit: number) => void;
  /** The rows of the pastes, the text and the form in that order, in one array per stated hall and date. */
  tables: TableRow[][];
  isParsing: boolean;
  isEmpty: boolean;
};

function listTables({
  table,
  corrections: { modelName },
}: Pick<Paste, 'table' | 'corrections'>): TableRow[][] {
  const days = table?.days ?? [];
  if (!modelName) return days;
  return days.map((rows) => rows.map((row) => (row.modelName === '' ? { ...row, modelName } : row)));
}

export function useHallTableInput(): HallTableInput {
  const matchModel = getModelMatcher(useModels());
  const [pastes, setPastes] = useState<Paste[]>([]);
  const [text, setText] = useState('');
  const [corrections, setCorrections] = useState<TableCorrections>({});
  const [formRows, setFormRows] = useState<HallRow[]>([]);
  const isModelName = (name: string): boolean => matchModel(name) !== undefined;
  const typed = { text, corrections, table: parseHallTable(text, { ...corrections, isModelName }) };

  function updatePaste(pasteId: string, change: Partial<Paste>): void {
    setPastes((current) => current.map((paste) => (paste.id === pasteId ? { ...paste, ...change } : paste)));
  }

  async function parsePaste(paste: Paste): Promise<void> {
    const table = await runInSlices(parseHallTableInSteps(paste.text, { ...paste.corrections, isModelName }));
    updatePaste(paste.id, { table });
  }

  function addPaste(pastedText: string, fileName?: string, initialCorrections: TableCorrections = {}): void {
    const paste = { id: randomUUID(), fileName, text: pastedText, corrections: initialCorrections };
    setPastes((current) => [...current, paste]);
    void parsePaste(paste);
  }

  function correctPaste(paste: Paste, change: TableCorrections): void {
    const needsParsing = change.modelName === undefined;
    const correctedPaste = {
      ...paste,
      corrections: { ...paste.corrections, ...change },
      table: needsParsing ? undefined : paste.table,
    };
    updatePaste(paste.id, correctedPaste);
    if (needsParsing) void parsePaste(correctedPaste);
  }

  function changeText(nextText: string): void {
    // The corrections are reset when the first line changes, because that usually means the text is another table.
    const nextCorrections = nextText.split('\n', 1)[0] === text.split('\n', 1)[0] ? corrections : {};
    const isTooLong = nextText.length > MAX_EDITABLE_LENGTH;
    if (isTooLong) addPaste(nextText, undefined, nextCorrections);
    setCorrections(isTooLong ? {} : nextCorrections);
    setText(isTooLong ? '' : nextText);
  }

  return {
    pastes,
    addPaste,
    correctPaste,
    removePaste: (paste) => setPastes((current) => current.filter(({ id }) => id !== paste.id)),
    typed,
    changeText,
    correctText: (change) => setCorrections({ ...corrections, ...change }),
    formRows,
    addFormRow: (row) => setFormRows([...formRows.filter(({ unit }) => unit !== row.unit), row]),
    removeFormRow: (unit) => setFormRows(formRows.filter((row) => row.unit !== unit)),
    tables: [...pastes.flatMap(listTables), ...listTables(typed), formRows].filter(
      ({ length }) => length > 0,
    ),
    isParsing: pastes.some(({ table }) => !table),
    isEmpty: text.trim() === '' && pastes.length + formRows.length === 0,
  };
}
