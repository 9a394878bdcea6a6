import { z } from 'zod';
import { createPageSchema } from '../../http/pagination.ts';

const blockedUserSchema = z.object({ id: z.string(), displayName: z.string() }).meta({ id: 'BlockedUser' });

export const blockedUserListSchema = createPageSchema(blockedUserSchema, 'BlockedUserList');

export const blockParamsSchema = z.object({ userId: z.uuid() });

export type BlockedUser = z.infer<typeof blockedUserSchema>;
export type BlockedUserList = z.infer<typeof blockedUserListSchema>;
export type BlockParams = z.infer<typeof blockParamsSchema>;
