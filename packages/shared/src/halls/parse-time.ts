/** Halls write a closing time after midnight as, for example, 25:00. */
const MAX_HOUR = 29;
const TIME_PATTERN =
  /^(?<prefix>午前|午後)?(?<hour>\d{1,2})(?:[:時](?<minute>[0-5]\d)(?::00|分)?|時)(?<suffix>am|pm)?$/i;

/** Returns HH:MM. */
export function parseTime(text: string): string | undefined {
  const groups = TIME_PATTERN.exec(text.replaceAll(' ', ''))?.groups;
  if (!groups) return undefined;
  const period = groups.prefix ?? groups.suffix;
  let hour = Number(groups.hour);
  if (hour > (period ? 12 : MAX_HOUR)) return undefined;
  if (period) hour = (hour % 12) + (/午後|pm/i.test(period) ? 12 : 0);
  return `${String(hour % 24).padStart(2, '0')}:${groups.minute ?? '00'}`;
}
