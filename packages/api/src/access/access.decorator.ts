import { applyDecorators, SetMetadata } from '@nestjs/common';
import { ApiBearerAuth, ApiExtension } from '@nestjs/swagger';

export type AccessLevel = 'guest' | 'member' | 'moderator';

export type AccessRule = {
  level: AccessLevel;
  /** Admits a banned user to a write, such as sign-out or account deletion. */
  allowsBanned: boolean;
};

export const ACCESS_RULE_KEY = Symbol('ACCESS_RULE');

/** Declares who may call a route. AccessGuard refuses a route without it. */
export function Access(level: AccessLevel, { allowsBanned = false } = {}): MethodDecorator {
  return applyDecorators(
    SetMetadata(ACCESS_RULE_KEY, { level, allowsBanned } satisfies AccessRule),
    ApiExtension('x-access-level', level),
    ...(level === 'guest' ? [] : [ApiBearerAuth()]),
  );
}
