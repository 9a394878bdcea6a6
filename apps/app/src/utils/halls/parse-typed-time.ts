import { parseTime } from '@rokuscope/shared';

/** Returns HH:MM. Also reads "9" and "2245", because a numeric keypad has no colon. */
export function parseTypedTime(text: string): string | undefined {
  return parseTime(
    text
      .normalize('NFKC')
      .trim()
      .replace(/^\d{1,2}$/, '$&:00')
      .replace(/^(\d{1,2})\.?(\d\d)$/, '$1:$2'),
  );
}
