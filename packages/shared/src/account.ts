import { hasVisibleCharacter } from './text/has-visible-character.ts';

export const DISPLAY_NAME_MIN_LENGTH = 2;
export const DISPLAY_NAME_MAX_LENGTH = 20;

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

/** The maximum number of changed records of one collection in a sync request. */
export const SYNC_BATCH_SIZE = 100;

export const USAGE_EVENT_BATCH_SIZE = 50;
export const USAGE_EVENT_STACK_MAX_LENGTH = 2000;

const EMAIL_MAX_LENGTH = 254;

// As in HTML's email input, dots may repeat in the local part: Japanese carriers issued such addresses.
const EMAIL_PATTERN = /^[\w.!#$%&'*+/=?^`{|}~-]+@[a-z\d-]+(\.[a-z\d-]+)+$/;

/** NFKC converts the full-width characters of a Japanese keyboard. */
export function normalizeEmail(text: string): string {
  return text.normalize('NFKC').trim().toLowerCase();
}

export function isValidEmail(normalizedEmail: string): boolean {
  return normalizedEmail.length <= EMAIL_MAX_LENGTH && EMAIL_PATTERN.test(normalizedEmail);
}

/** Line breaks, other control characters and bidirectional overrides. */
const CONTROL_PATTERN = /[\p{Cc}\u2028-\u202e\u2066-\u2069]/u;

export function isPrintableName(displayName: string): boolean {
  return hasVisibleCharacter(displayName) && !CONTROL_PATTERN.test(displayName);
}
