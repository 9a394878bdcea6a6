import { Controller, Get } from '@nestjs/common';
import { Access } from '../access/access.decorator.ts';
import { CurrentUser, type AuthUser } from '../access/current-user.decorator.ts';
import { ResponseSchema } from '../http/response-schema.decorator.ts';
import { userSchema, type User } from './accounts.schemas.ts';
import { AccountsService } from './accounts.service.ts';

@Controller('me')
export class AccountsController {
  constructor(private readonly accountsService: AccountsService) {}

  @Get()
  @Access('member')
  @ResponseSchema(userSchema)
  getCurrentUser(@CurrentUser() user: AuthUser): Promise<User> {
    return this.accountsService.getUser(user.id);
  }
}
