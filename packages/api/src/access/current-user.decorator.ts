import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import type { AuthUser } from './auth-user.ts';

export type AuthenticatedRequest = FastifyRequest & { user?: AuthUser };

export function getBearerToken(context: ExecutionContext): string | undefined {
  const { authorization } = context.switchToHttp().getRequest<FastifyRequest>().headers;
  return authorization?.match(/^Bearer (\S+)$/i)?.[1];
}

/** The caller's AuthUser, or undefined for a guest. */
export const CurrentUser = createParamDecorator(
  (_: unknown, context: ExecutionContext): AuthUser | undefined =>
    context.switchToHttp().getRequest<AuthenticatedRequest>().user,
);

export const BearerToken = createParamDecorator((_: unknown, context: ExecutionContext) =>
  getBearerToken(context),
);
