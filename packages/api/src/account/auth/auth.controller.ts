import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import { ApiNoContentResponse } from '@nestjs/swagger';
import { Access } from '../../access/access.decorator.ts';
import type { AuthUser } from '../../access/auth-user.ts';
import { BearerToken, CurrentUser } from '../../access/current-user.decorator.ts';
import { ResponseSchema } from '../../http/response-schema.decorator.ts';
import { CurrentCaller, type Caller } from '../../rate-limits/caller.ts';
import {
  signInCodeRequestSchema,
  signInRequestSchema,
  signInResponseSchema,
  type SignInCodeRequest,
  type SignInRequest,
  type SignInResponse,
} from './auth.schemas.ts';
import { AuthService } from './auth.service.ts';

@Controller('auth')
export class AuthController {
  constructor(private readonly authService: AuthService) {}

  @Post('request-code')
  @Access('guest')
  @HttpCode(204)
  @ApiNoContentResponse()
  requestSignInCode(
    @Body({ schema: signInCodeRequestSchema }) request: SignInCodeRequest,
    @CurrentCaller() caller: Caller,
  ): Promise<void> {
    return this.authService.requestCode(request, 'signIn', caller);
  }

  @Post('verify')
  @Access('guest')
  @ResponseSchema(signInResponseSchema)
  verifySignInCode(
    @Body({ schema: signInRequestSchema }) request: SignInRequest,
    @CurrentCaller() caller: Caller,
  ): Promise<SignInResponse> {
    return this.authService.signInUser(request, caller);
  }

  @Post('sign-out')
  @Access('member', { allowsBanned: true })
  @HttpCode(204)
  @ApiNoContentResponse()
  revokeAuthToken(@CurrentUser() user: AuthUser, @BearerToken() token: string): Promise<void> {
    return this.authService.signOutUser(user.id, token);
  }
}
