import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiError } from '../http/api-error.ts';
import { ACCESS_LEVEL_KEY, type AccessLevel } from './access.decorator.ts';

@Injectable()
export class AccessGuard implements CanActivate {
  constructor(private readonly reflector: Reflector) {}

  canActivate(context: ExecutionContext): boolean {
    const level = this.reflector.get<AccessLevel | undefined>(ACCESS_LEVEL_KEY, context.getHandler());
    if (level === undefined) throw new ApiError('forbidden', 'The route declares no access level');
    if (level !== 'guest')
      throw new ApiError('unauthorized', `Access level (${level}) requires a bearer token`);
    return true;
  }
}
