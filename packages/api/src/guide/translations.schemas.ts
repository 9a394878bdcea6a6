import { MAX_TRANSLATION_LENGTH } from '@rokuscope/shared';
import { z } from 'zod';
import { createTextSchema, languageSchema } from '../http/common.schemas.ts';

export const translationRequestSchema = z
  .object({ text: createTextSchema(1, MAX_TRANSLATION_LENGTH), lang: languageSchema })
  .meta({ id: 'TranslationRequest', description: 'lang is the target language; text may be in any.' });

export const translationResponseSchema = z.object({ text: z.string() }).meta({ id: 'TranslationResponse' });

export type TranslationRequest = z.infer<typeof translationRequestSchema>;
export type TranslationResponse = z.infer<typeof translationResponseSchema>;
