import { DAY_MS } from '@rokuscope/shared';

/** Exceeds the longest interval between two dates with the same last digit, February 20 to March 10. */
const MAX_EVENT_INTERVAL_DAYS = 20;
const WEB_URL_PATTERN = /https?:\/\/[^\s/.]+\.\S+/i;
const BARE_ADDRESS_PATTERN = /^[\w-]+(\.[\w-]+)*\.[a-z]{2,}([/?#]\S*)?$/i;

/** Returns the first date from `today` on whose day of the month ends with one of `digits`. Dates are YYYY-MM-DD. */
export function findNextEventDate(digits: number[], today: string): string | undefined {
  return Array.from({ length: MAX_EVENT_INTERVAL_DAYS }, (_, dayCount) =>
    new Date(Date.parse(today) + dayCount * DAY_MS).toISOString().slice(0, 10),
  ).find((date) => digits.includes(Number(date.at(-1))));
}

/** Extracts an http or https URL from `text`, which may include a page title or omit the scheme. */
export function parseWebUrl(text: string): string | undefined {
  const address = text.normalize('NFKC').trim();
  const url = WEB_URL_PATTERN.exec(address)?.[0];
  // Android's intent filters are case-sensitive, so the scheme must be in lower case.
  if (url) return url.replace(/^https?/i, (scheme) => scheme.toLowerCase());
  return BARE_ADDRESS_PATTERN.test(address) ? `https://${address}` : undefined;
}
