import { applyDecorators, SetMetadata } from '@nestjs/common';
import { ApiExtension } from '@nestjs/swagger';

export type AccessLevel = 'guest' | 'member' | 'moderator';

export const ACCESS_LEVEL_KEY = Symbol('ACCESS_LEVEL');

/** Declares who may call a route. AccessGuard refuses a route without it. */
export function Access(level: AccessLevel): MethodDecorator {
  return applyDecorators(SetMetadata(ACCESS_LEVEL_KEY, level), ApiExtension('x-access-level', level));
}
