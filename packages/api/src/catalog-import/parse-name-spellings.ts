import { createKeyword, normalizeSearchText } from '@rokuscope/shared';
import { z } from 'zod';
import type { NameSpellings } from '../halls/directory/hall-keywords.ts';
import type { ImportFile } from './import-file.ts';
import { parseTable } from './parse-table.ts';

const FORMAT = {
  rowSchema: z.object({ name: z.string(), spellings: z.string().transform((text) => text.split(';')) }),
  headerAliases: { spellings: ['readings'] },
};

/** Maps each place name to its readings, and each spelling of a chain to all spellings of that chain. */
export function parseNameSpellings(placeFile: ImportFile, chainFile: ImportFile): NameSpellings[] {
  const chainRows = parseTable(chainFile, FORMAT).rows.flatMap((row) => {
    const spellings = [row.name, ...row.spellings];
    return spellings.map((name) => ({ name, spellings }));
  });
  const keywordsByName = new Map<string, string[]>();
  for (const row of [...parseTable(placeFile, FORMAT).rows, ...chainRows]) {
    const name = normalizeSearchText(row.name);
    keywordsByName.set(name, [...(keywordsByName.get(name) ?? []), ...row.spellings.map(createKeyword)]);
  }
  return Array.from(keywordsByName, ([name, keywords]) => ({ name, spellings: [...new Set(keywords)] }));
}
