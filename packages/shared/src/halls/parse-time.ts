/** Halls write a closing time after midnight as 25:00 or 翌1:00. */
const MAX_HOUR = 29;
const PERIOD_PATTERN = /午前|午後|[ap]\.?m\.?/i;
/** 深夜 (late at night) with an hour from 10 to 12 means 22:00 to 24:59. */
const LATE_EVENING_PATTERN = /^深夜1[0-2]/;
const TIME_PATTERN = /^(?:翌日?|深夜|朝)?(?<hour>\d{1,2})(?:[:時](?<minute>[0-5]\d)(?::00|分)?|時)$/;

/** Returns HH:MM. */
export function parseTime(text: string): string | undefined {
  const period = PERIOD_PATTERN.exec(text)?.[0];
  let clockText = text.replace(PERIOD_PATTERN, '').replaceAll(' ', '').replace('時半', '時30');
  if (period && /^\d+$/.test(clockText)) clockText += ':00';

  const groups = TIME_PATTERN.exec(clockText)?.groups;
  if (!groups) return undefined;
  let hour = Number(groups.hour);
  const isAfternoon = period !== undefined && /午後|p/i.test(period);
  // PM accepts a 24-hour value, because signs often read PM22:45.
  if (period && hour > (isAfternoon ? 23 : 12)) return undefined;
  if (hour > MAX_HOUR) return undefined;
  if (period) hour = (hour % 12) + (isAfternoon ? 12 : 0);
  else if (LATE_EVENING_PATTERN.test(clockText)) hour += 12;
  return `${String(hour % 24).padStart(2, '0')}:${groups.minute ?? '00'}`;
}
