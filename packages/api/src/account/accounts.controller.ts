import { Body, Controller, Delete, Get, HttpCode, Patch } from '@nestjs/common';
import { ApiNoContentResponse } from '@nestjs/swagger';
import { Access } from '../access/access.decorator.ts';
import { AuthTokensService } from '../access/auth-tokens.service.ts';
import type { AuthUser } from '../access/auth-user.ts';
import { BearerToken, CurrentUser } from '../access/current-user.decorator.ts';
import { ResponseSchema } from '../http/response-schema.decorator.ts';
import { AccountDeletionService } from './account-deletion.service.ts';
import { profileUpdateSchema, userSchema, type ProfileUpdate, type User } from './accounts.schemas.ts';
import { AccountsService } from './accounts.service.ts';

@Controller('me')
export class AccountsController {
  constructor(
    private readonly accountDeletionService: AccountDeletionService,
    private readonly accountsService: AccountsService,
    private readonly authTokensService: AuthTokensService,
  ) {}

  /** Also restarts the token's lifetime. The app calls this on launch, so only an unused device's token expires. */
  @Get()
  @Access('member')
  @ResponseSchema(userSchema)
  async getCurrentUser(@CurrentUser() user: AuthUser, @BearerToken() token: string): Promise<User> {
    await this.authTokensService.extendToken(token);
    return this.accountsService.getUser(user.id);
  }

  @Patch()
  @Access('member')
  @ResponseSchema(userSchema)
  updateProfile(
    @CurrentUser() user: AuthUser,
    @Body({ schema: profileUpdateSchema }) { displayName }: ProfileUpdate,
  ): Promise<User> {
    return this.accountsService.renameUser(user.id, displayName);
  }

  @Delete()
  @Access('member', { allowsBanned: true })
  @HttpCode(204)
  @ApiNoContentResponse()
  deleteAccount(@CurrentUser() user: AuthUser): Promise<void> {
    return this.accountDeletionService.deleteAccount(user.id);
  }
}
