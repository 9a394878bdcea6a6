import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import { normalizeIp } from '@nestjs/throttler';
import { INSTALLATION_ID_HEADER } from '@rokuscope/shared';
import type { AuthenticatedRequest } from '../access/current-user.decorator.ts';

/** Rate limits count requests per `id` and per `address`. Many callers can share the `address` of a mobile carrier. */
export type Caller = { id: string; address: string };

type CallerDetails = { clientAddress: string; userId?: string; installationId?: string };

/**
 * A member is identified by user id, and a guest by installation id or, without one, by address.
 * A client chooses its installation id, so every limit on `id` needs a second limit on `address`.
 */
export function createCaller({ clientAddress, userId, installationId }: CallerDetails): Caller {
  const address = normalizeIp(clientAddress);
  if (userId) return { id: `user:${userId}`, address };
  return { id: installationId ? `installation:${installationId}` : `address:${address}`, address };
}

export const CurrentCaller = createParamDecorator((_: unknown, context: ExecutionContext): Caller => {
  const { ip, user, headers } = context.switchToHttp().getRequest<AuthenticatedRequest>();
  const installationId = headers[INSTALLATION_ID_HEADER]?.toString();
  return createCaller({ clientAddress: ip, userId: user?.id, installationId });
});
