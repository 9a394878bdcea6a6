import { Injectable } from '@nestjs/common';
import { Clock } from '../../adapters/clock.ts';
import { Database, type Queryable } from '../../database/database.ts';
import { ApiError } from '../../http/api-error.ts';
import { RateLimitsService, type RateLimit } from '../../rate-limits/rate-limits.service.ts';
import { PushService } from '../../realtime/push.service.ts';
import { BlocksRepository } from '../blocks/blocks.repository.ts';
import { FeedService } from '../feed.service.ts';
import type { ContentState } from '../posts.schemas.ts';
import { PostsService } from '../posts.service.ts';
import { RepliesRepository, type NewReply } from './replies.repository.ts';
import type { Reply, ReplyPage, ReplyParams } from './replies.schemas.ts';

const REPLY_LIMIT: RateLimit = { scope: 'reply', limit: 60, period: 'hour', errorCode: 'rate_limited' };

function createMissingReplyError(replyId: string): ApiError {
  return new ApiError('not_found', `replyId (${replyId}) does not exist`);
}

@Injectable()
export class RepliesService {
  constructor(
    private readonly blocksRepository: BlocksRepository,
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly feedService: FeedService,
    private readonly postsService: PostsService,
    private readonly pushService: PushService,
    private readonly rateLimitsService: RateLimitsService,
    private readonly repliesRepository: RepliesRepository,
  ) {}

  async listReplies(
    postId: string,
    viewerId: string | undefined,
    cursor: string | undefined,
  ): Promise<ReplyPage> {
    await this.feedService.getPost(postId, viewerId);
    return this.repliesRepository.listReplies(postId, viewerId, cursor);
  }

  async getReply(transaction: Queryable, params: ReplyParams, viewerId: string): Promise<Reply> {
    const reply = await this.repliesRepository.findReply(transaction, params, viewerId);
    if (!reply) throw createMissingReplyError(params.replyId);
    return reply;
  }

  /** Repeating a request returns the stored reply and has no other effect. */
  async createReply(newReply: NewReply): Promise<Reply> {
    const { id: replyId, postId, authorId, text } = newReply;
    const { reply, isInserted, postAuthorId } = await this.database.runTransaction(async (transaction) => {
      const postAuthorId = await this.postsService.lockVisiblePost(transaction, postId, authorId);
      const isInserted = await this.repliesRepository.insertReply(
        transaction,
        newReply,
        this.clock.getCurrentDate(),
      );
      if (isInserted) {
        await this.rateLimitsService.consumeLimit(REPLY_LIMIT, authorId, transaction);
        await this.repliesRepository.updateReplyCount(transaction, postId);
      }
      const reply = await this.repliesRepository.findReply(transaction, { postId, replyId }, authorId);
      return { reply, isInserted, postAuthorId };
    });
    if (reply?.authorId !== authorId || reply.text !== text)
      throw new ApiError('already_published', `id (${replyId}) belongs to a different reply`);
    if (isInserted) await this.notifyPostAuthor(postAuthorId, reply);
    return reply;
  }

  deleteReply(params: ReplyParams, authorId: string): Promise<void> {
    return this.database.runTransaction(async (transaction) => {
      await this.postsService.lockPost(transaction, params.postId);
      if (!(await this.repliesRepository.deleteReply(transaction, params, authorId)))
        throw createMissingReplyError(params.replyId);
      await this.repliesRepository.updateReplyCount(transaction, params.postId);
    });
  }

  /** The caller holds the post's row lock. */
  async setReplyState(
    transaction: Queryable,
    { postId, replyId }: ReplyParams,
    state: ContentState,
  ): Promise<void> {
    await this.repliesRepository.updateReplyState(transaction, replyId, state);
    await this.repliesRepository.updateReplyCount(transaction, postId);
  }

  private async notifyPostAuthor(postAuthorId: string, { authorId, postId }: Reply): Promise<void> {
    if (authorId === postAuthorId || (await this.blocksRepository.hasBlock(postAuthorId, authorId))) return;
    this.pushService.sendMessage(postAuthorId, { type: 'newReply', postId });
  }
}
