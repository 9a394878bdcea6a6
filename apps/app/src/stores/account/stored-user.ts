import { z } from 'zod';
import { UserRole, type User } from '@/api/generated/client';
import { StoredValue } from '@/storage/stored-value';

/** The signed-in user, if any, so that the app starts signed in while offline. */
export const userValue = new StoredValue<User>({
  name: 'account',
  scope: 'device',
  schema: z.object({
    id: z.string(),
    email: z.string(),
    displayName: z.string(),
    role: z.enum(UserRole),
    banned: z.boolean(),
    createdAt: z.string(),
  }),
});
