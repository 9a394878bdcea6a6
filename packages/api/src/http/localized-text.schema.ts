import { LANGUAGES, type Language } from '@rokuscope/shared';
import { z } from 'zod';
import { createTextSchema } from './common.schemas.ts';

const shape = Object.fromEntries(LANGUAGES.map((language) => [language, createTextSchema(1, 80)]));

/** A short operator-written text in every language of the app. */
export const localizedTextSchema = z
  .object(shape as Record<Language, z.ZodString>)
  .meta({ id: 'LocalizedText' });
