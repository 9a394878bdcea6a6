import { isValidEmail, normalizeEmail, SIGN_IN_CODE_LENGTH } from '@rokuscope/shared';
import { z } from 'zod';
import { languageSchema } from '../../http/common.schemas.ts';
import { userSchema } from '../accounts.schemas.ts';

const emailSchema = z.string().overwrite(normalizeEmail).refine(isValidEmail, 'must be an email address');

export const signInCodeRequestSchema = z
  .object({ email: emailSchema, lang: languageSchema.optional() })
  .meta({ id: 'SignInCodeRequest' });

export const signInRequestSchema = z
  .object({
    email: emailSchema,
    code: z.string().normalize('NFKC').trim().length(SIGN_IN_CODE_LENGTH).regex(/^\d+$/),
  })
  .meta({ id: 'SignInRequest' });

export const signInResponseSchema = z
  .object({ token: z.string(), user: userSchema, isNewUser: z.boolean() })
  .meta({ id: 'SignInResponse' });

export type SignInCodeRequest = z.infer<typeof signInCodeRequestSchema>;
export type SignInRequest = z.infer<typeof signInRequestSchema>;
export type SignInResponse = z.infer<typeof signInResponseSchema>;
