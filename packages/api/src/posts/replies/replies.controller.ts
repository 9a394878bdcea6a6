import { Body, Controller, Delete, Get, HttpCode, Param, Post, Query } from '@nestjs/common';
import { Access } from '../../access/access.decorator.ts';
import type { AuthUser } from '../../access/auth-user.ts';
import { CurrentUser } from '../../access/current-user.decorator.ts';
import { pageQuerySchema, type PageQuery } from '../../http/pagination.ts';
import { ResponseSchema } from '../../http/response-schema.decorator.ts';
import { postParamsSchema, type PostParams } from '../posts.schemas.ts';
import {
  replyPageSchema,
  replyParamsSchema,
  replyRequestSchema,
  replySchema,
  type Reply,
  type ReplyPage,
  type ReplyParams,
  type ReplyRequest,
} from './replies.schemas.ts';
import { RepliesService } from './replies.service.ts';

@Controller('posts/:postId/replies')
export class RepliesController {
  constructor(private readonly repliesService: RepliesService) {}

  @Get()
  @Access('guest')
  @ResponseSchema(replyPageSchema)
  listReplies(
    @Param({ schema: postParamsSchema }) { postId }: PostParams,
    @Query({ schema: pageQuerySchema }) { cursor }: PageQuery,
    @CurrentUser() viewer?: AuthUser,
  ): Promise<ReplyPage> {
    return this.repliesService.listReplies(postId, viewer?.id, cursor);
  }

  @Post()
  @Access('member')
  @ResponseSchema(replySchema, 201)
  createReply(
    @Param({ schema: postParamsSchema }) { postId }: PostParams,
    @Body({ schema: replyRequestSchema }) request: ReplyRequest,
    @CurrentUser() user: AuthUser,
  ): Promise<Reply> {
    return this.repliesService.createReply({ ...request, postId, authorId: user.id });
  }

  @Delete(':replyId')
  @Access('member', { allowsBanned: true })
  @HttpCode(204)
  deleteReply(
    @Param({ schema: replyParamsSchema }) params: ReplyParams,
    @CurrentUser() user: AuthUser,
  ): Promise<void> {
    return this.repliesService.deleteReply(params, user.id);
  }
}
