import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiError } from '../http/api-error.ts';
import { ACCESS_RULE_KEY, type AccessRule } from './access.decorator.ts';
import { AuthTokensService } from './auth-tokens.service.ts';
import { getBearerToken, type AuthenticatedRequest } from './current-user.decorator.ts';

const READ_METHODS = ['GET', 'HEAD'];

@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly authTokensService: AuthTokensService,
    private readonly reflector: Reflector,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    // A socket is authenticated once, on its handshake.
    if (context.getType() === 'ws') return true;

    const rule = this.reflector.get<AccessRule | undefined>(ACCESS_RULE_KEY, context.getHandler());
    if (rule === undefined) throw new ApiError('forbidden', 'The route declares no access level');

    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    const token = getBearerToken(context);
    const user = token === undefined ? undefined : await this.authTokensService.findUserByToken(token);
    request.user = user;

    if (rule.level === 'guest') return true;
    if (!user && token !== undefined && (await this.authTokensService.isAccountDeleted(token)))
      throw new ApiError('account_deleted', 'The account of the bearer token was deleted');
    if (!user)
      throw new ApiError('unauthorized', `Access level (${rule.level}) requires a valid bearer token`);
    if (rule.level === 'moderator' && (user.role !== 'moderator' || user.banned))
      throw new ApiError('forbidden', `User (${user.id}) is not an active moderator`);
    if (user.banned && !rule.allowsBanned && !READ_METHODS.includes(request.method))
      throw new ApiError('banned', `User (${user.id}) is banned`);
    return true;
  }
}
