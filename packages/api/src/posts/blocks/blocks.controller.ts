import { Controller, Delete, Get, HttpCode, Param, Put } from '@nestjs/common';
import { Access } from '../../access/access.decorator.ts';
import type { AuthUser } from '../../access/auth-user.ts';
import { CurrentUser } from '../../access/current-user.decorator.ts';
import { ResponseSchema } from '../../http/response-schema.decorator.ts';
import {
  blockedUserListSchema,
  blockParamsSchema,
  type BlockedUserList,
  type BlockParams,
} from './blocks.schemas.ts';
import { BlocksService } from './blocks.service.ts';

@Controller('me/blocks')
export class BlocksController {
  constructor(private readonly blocksService: BlocksService) {}

  @Get()
  @Access('member')
  @ResponseSchema(blockedUserListSchema)
  async listBlockedUsers(@CurrentUser() user: AuthUser): Promise<BlockedUserList> {
    return { items: await this.blocksService.listBlockedUsers(user.id), nextCursor: null };
  }

  @Put(':userId')
  @Access('member')
  @HttpCode(204)
  blockUser(
    @Param({ schema: blockParamsSchema }) { userId }: BlockParams,
    @CurrentUser() user: AuthUser,
  ): Promise<void> {
    return this.blocksService.blockUser(user.id, userId);
  }

  @Delete(':userId')
  @Access('member')
  @HttpCode(204)
  unblockUser(
    @Param({ schema: blockParamsSchema }) { userId }: BlockParams,
    @CurrentUser() user: AuthUser,
  ): Promise<void> {
    return this.blocksService.unblockUser(user.id, userId);
  }
}
