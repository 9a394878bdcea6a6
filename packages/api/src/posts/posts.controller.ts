import { Body, Controller, Delete, Get, HttpCode, Param, Post, Query } from '@nestjs/common';
import { Access } from '../access/access.decorator.ts';
import type { AuthUser } from '../access/auth-user.ts';
import { CurrentUser } from '../access/current-user.decorator.ts';
import { pageQuerySchema, type PageQuery } from '../http/pagination.ts';
import { ResponseSchema } from '../http/response-schema.decorator.ts';
import { FeedService } from './feed.service.ts';
import {
  likeStateSchema,
  postIdsQuerySchema,
  postPageSchema,
  postParamsSchema,
  postQuerySchema,
  postRequestSchema,
  postSchema,
  postStateListSchema,
  type FeedPost,
  type LikeState,
  type PostIdsQuery,
  type PostPage,
  type PostParams,
  type PostQuery,
  type PostRequest,
  type PostStateList,
} from './posts.schemas.ts';
import { PostsService } from './posts.service.ts';

@Controller()
export class PostsController {
  constructor(
    private readonly feedService: FeedService,
    private readonly postsService: PostsService,
  ) {}

  @Get('posts')
  @Access('guest')
  @ResponseSchema(postPageSchema)
  listPosts(
    @Query({ schema: postQuerySchema }) query: PostQuery,
    @CurrentUser() viewer?: AuthUser,
  ): Promise<PostPage> {
    return this.feedService.listPosts(query, viewer?.id);
  }

  @Get('me/posts')
  @Access('member')
  @ResponseSchema(postPageSchema)
  listOwnPosts(
    @Query({ schema: pageQuerySchema }) { cursor }: PageQuery,
    @CurrentUser() user: AuthUser,
  ): Promise<PostPage> {
    return this.feedService.listOwnPosts(user.id, cursor);
  }

  /** Omits the posts that the viewer cannot see, so a client learns which of its copies to remove. */
  @Get('posts/states')
  @Access('guest')
  @ResponseSchema(postStateListSchema)
  async listPostStates(
    @Query({ schema: postIdsQuerySchema }) { postIds }: PostIdsQuery,
    @CurrentUser() viewer?: AuthUser,
  ): Promise<PostStateList> {
    return { items: await this.feedService.listPostStates(postIds, viewer?.id), nextCursor: null };
  }

  @Get('posts/:postId')
  @Access('guest')
  @ResponseSchema(postSchema)
  getPost(
    @Param({ schema: postParamsSchema }) { postId }: PostParams,
    @CurrentUser() viewer?: AuthUser,
  ): Promise<FeedPost> {
    return this.feedService.getPost(postId, viewer?.id);
  }

  @Post('posts')
  @Access('member')
  @ResponseSchema(postSchema, 201)
  createPost(
    @Body({ schema: postRequestSchema }) request: PostRequest,
    @CurrentUser() user: AuthUser,
  ): Promise<FeedPost> {
    return this.postsService.createPost(request, user.id);
  }

  @Delete('posts/:postId')
  @Access('member', { allowsBanned: true })
  @HttpCode(204)
  deletePost(
    @Param({ schema: postParamsSchema }) { postId }: PostParams,
    @CurrentUser() user: AuthUser,
  ): Promise<void> {
    return this.postsService.deletePost(postId, user.id);
  }

  @Post('posts/:postId/like')
  @Access('member')
  @ResponseSchema(likeStateSchema)
  likePost(
    @Param({ schema: postParamsSchema }) { postId }: PostParams,
    @CurrentUser() user: AuthUser,
  ): Promise<LikeState> {
    return this.postsService.setLike(postId, user.id, true);
  }

  @Delete('posts/:postId/like')
  @Access('member')
  @ResponseSchema(likeStateSchema)
  unlikePost(
    @Param({ schema: postParamsSchema }) { postId }: PostParams,
    @CurrentUser() user: AuthUser,
  ): Promise<LikeState> {
    return this.postsService.setLike(postId, user.id, false);
  }
}
