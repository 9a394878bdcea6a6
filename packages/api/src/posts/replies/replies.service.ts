import { Injectable } from '@nestjs/common';
import { Clock } from '../../adapters/clock.ts';
import { Database, type Queryable, type Transaction } from '../../database/database.ts';
import { ApiError } from '../../http/api-error.ts';
import { NotificationsService } from '../../notifications/notifications.service.ts';
import { RateLimitsService, type RateLimit } from '../../rate-limits/rate-limits.service.ts';
import { WordFilterService } from '../../word-filter/word-filter.service.ts';
import { BlocksRepository } from '../blocks/blocks.repository.ts';
import { FeedService } from '../feed.service.ts';
import { PostEventsService } from '../post-events.service.ts';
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
    private readonly notificationsService: NotificationsService,
    private readonly postEventsService: PostEventsService,
    private readonly postsService: PostsService,
    private readonly rateLimitsService: RateLimitsService,
    private readonly repliesRepository: RepliesRepository,
    private readonly wordFilterService: WordFilterService,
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
    this.wordFilterService.assertAllowedText(newReply.text);
    const { id: replyId, postId, authorId, text } = newReply;
    const { authorId: postAuthorId } = await this.feedService.getPost(postId, authorId);
    const shouldNotify =
      authorId !== postAuthorId && !(await this.blocksRepository.hasBlock(postAuthorId, authorId));

    const reply = await this.database.runMemberTransaction([authorId, postAuthorId], async (transaction) => {
      await this.postsService.lockVisiblePost(transaction, postId, authorId);
      if (await this.repliesRepository.insertReply(transaction, newReply, this.clock.getCurrentDate())) {
        await this.rateLimitsService.consumeLimit(REPLY_LIMIT, authorId, transaction);
        await this.repliesRepository.updateReplyCount(transaction, postId);
        if (shouldNotify)
          await this.notificationsService.notifyUser(transaction, postAuthorId, {
            type: 'newReply',
            postId,
            replyId,
          });
      }
      return this.repliesRepository.findReply(transaction, { postId, replyId }, authorId);
    });
    if (reply?.authorId !== authorId || reply.text !== text)
      throw new ApiError('already_published', `id (${replyId}) belongs to a different reply`);
    return reply;
  }

  deleteReply(params: ReplyParams, authorId: string): Promise<void> {
    return this.database.runMemberTransaction([authorId], async (transaction) => {
      await this.postsService.lockPost(transaction, params.postId);
      if (!(await this.repliesRepository.deleteReply(transaction, params, authorId)))
        throw createMissingReplyError(params.replyId);
      await this.repliesRepository.updateReplyCount(transaction, params.postId);
      this.postEventsService.broadcastEvent(transaction, 'content:removed', { cause: 'deleted', ...params });
    });
  }

  /** The caller holds the post's row lock. */
  async setReplyState(
    transaction: Transaction,
    { postId, replyId }: ReplyParams,
    state: ContentState,
  ): Promise<void> {
    await this.repliesRepository.updateReplyState(transaction, replyId, state);
    await this.repliesRepository.updateReplyCount(transaction, postId);
    if (state === 'hidden')
      this.postEventsService.broadcastEvent(transaction, 'content:removed', {
        cause: 'hidden',
        postId,
        replyId,
      });
  }
}
