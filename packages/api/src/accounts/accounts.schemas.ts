import { DISPLAY_NAME_MAX_LENGTH, DISPLAY_NAME_MIN_LENGTH } from '@rokuscope/shared';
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

export const profileUpdateSchema = z
  .object({ displayName: createTextSchema(DISPLAY_NAME_MIN_LENGTH, DISPLAY_NAME_MAX_LENGTH) })
  .meta({ id: 'ProfileUpdate' });

export type User = z.infer<typeof userSchema>;
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;
