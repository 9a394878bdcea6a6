import { parseNumber } from '@rokuscope/shared';

/** Parses a validated form; a blank optional field is 0. */
export function parseNumberFields(values: Record<string, string>): Record<string, number> {
  return Object.fromEntries(Object.entries(values).map(([name, text]) => [name, parseNumber(text) ?? 0]));
}
