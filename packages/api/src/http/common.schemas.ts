import { countCharacters, hasVisibleCharacter, LANGUAGES, MAX_QUERY_ID_COUNT } from '@rokuscope/shared';
import { z } from 'zod';

export const languageSchema = z.enum(LANGUAGES).meta({ id: 'Language' });

/** The id of an imported record, such as a model or a hall. */
export const catalogIdSchema = z.string().regex(/^[\w-]{1,64}$/);

/** The value of a bigint identity column. The limit of 18 digits prevents an overflow in PostgreSQL. */
export const serialIdSchema = z.string().regex(/^\d{1,18}$/);

/** Trimmed user text, with the app's length rule. It rejects NUL and lone surrogates, which PostgreSQL cannot store. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(
      (text) => !text.includes('\0') && !/\p{Surrogate}/u.test(text),
      'must not contain NUL or a lone surrogate',
    )
    .refine((text) => {
      const length = countCharacters(text);
      return length >= minLength && length <= maxLength;
    }, `must have ${minLength}-${maxLength} characters`)
    .meta({ minLength, maxLength });
}

/** Text that others will read. Trimming alone would accept a text of zero-width characters. */
export function createVisibleTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(1, maxLength).refine(hasVisibleCharacter, 'must contain a visible character');
}

/** A query parameter that holds comma-separated ids. */
export function createIdListSchema(idSchema: z.ZodType<string, string>): z.ZodType<string[], string> {
  return z
    .string()
    .describe(`Up to ${MAX_QUERY_ID_COUNT} comma-separated ids.`)
    .transform((text) => [...new Set(text.split(','))])
    .pipe(z.array(idSchema).max(MAX_QUERY_ID_COUNT));
}
