import { useEffect, useState } from 'react';
import { useTokyoDate } from '@/hooks/use-current-time';
import {
  parseBalanceTableInSteps,
  type BalanceTable,
  type BalanceTableOptions,
} from '@/utils/balance/csv/parse-balance-table';
import { runInSlices } from '@/utils/run-in-slices';

type ParsedBalanceTable = {
  /** Undefined until the first parse ends. While `isParsing`, it is the table of the previous input. */
  table: BalanceTable | undefined;
  isParsing: boolean;
};

/** Parses `text` without blocking the screen, and again whenever `options` changes identity. */
export function useBalanceTable(text: string, options: BalanceTableOptions): ParsedBalanceTable {
  const today = useTokyoDate();
  const [result, setResult] = useState<{ text: string; options: BalanceTableOptions; table: BalanceTable }>();

  useEffect(() => {
    const controller = new AbortController();
    void runInSlices(parseBalanceTableInSteps(text, { ...options, today }), controller.signal).then(
      (table) => table && setResult({ text, options, table }),
    );
    return () => controller.abort();
  }, [text, options, today]);

  return { table: result?.table, isParsing: result?.text !== text || result.options !== options };
}
