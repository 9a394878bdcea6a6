import { DISPLAY_NAME_MAX_LENGTH, DISPLAY_NAME_MIN_LENGTH, isPrintableName } from '@rokuscope/shared';
import { z } from 'zod';
import { USER_ROLES } from '../access/auth-user.ts';
import { createTextSchema } from '../http/common.schemas.ts';

export const userSchema = z
  .object({
    id: z.uuid(),
    email: z.string(),
    displayName: z.string(),
    role: z.enum(USER_ROLES),
    banned: z.boolean(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'User' });

const displayNameSchema = createTextSchema(DISPLAY_NAME_MIN_LENGTH, DISPLAY_NAME_MAX_LENGTH).refine(
  isPrintableName,
  'must contain a visible character and no control character',
);

export const profileUpdateSchema = z.object({ displayName: displayNameSchema }).meta({ id: 'ProfileUpdate' });

export const contactSchema = z.object({ email: z.string() }).meta({ id: 'Contact' });

export type Contact = z.infer<typeof contactSchema>;
export type User = z.infer<typeof userSchema>;
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;
