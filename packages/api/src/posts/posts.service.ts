import { Injectable } from '@nestjs/common';
import { DAILY_POST_LIMIT } from '@rokuscope/shared';
import { AccountDeletionService } from '../account/account-deletion.service.ts';
import { Clock } from '../adapters/clock.ts';
import { MissionProgressService } from '../cards/missions/mission-progress.service.ts';
import { Database, type Queryable, type Transaction } from '../database/database.ts';
import { HallsService } from '../halls/halls.service.ts';
import { ApiError } from '../http/api-error.ts';
import { getMediaId } from '../media/media.schemas.ts';
import { MediaService } from '../media/media.service.ts';
import { ModelsService } from '../models/models.service.ts';
import { RateLimitsService, type RateLimit } from '../rate-limits/rate-limits.service.ts';
import { WordFilterService } from '../word-filter/word-filter.service.ts';
import { createMissingPostError, FeedService } from './feed.service.ts';
import { PostEventsService } from './post-events.service.ts';
import { PostsRepository, type NewPost } from './posts.repository.ts';
import type { ContentState, FeedPost, LikeState, PostRequest } from './posts.schemas.ts';

/** The count is a rate limit and not a count of post rows, so deleting a post does not decrease it. */
const POST_LIMIT: RateLimit = {
  scope: 'post',
  limit: DAILY_POST_LIMIT,
  period: 'day',
  errorCode: 'post_limit_reached',
};

@Injectable()
export class PostsService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly feedService: FeedService,
    private readonly hallsService: HallsService,
    private readonly mediaService: MediaService,
    private readonly missionProgressService: MissionProgressService,
    private readonly modelsService: ModelsService,
    private readonly postEventsService: PostEventsService,
    private readonly postsRepository: PostsRepository,
    private readonly rateLimitsService: RateLimitsService,
    accountDeletionService: AccountDeletionService,
    private readonly wordFilterService: WordFilterService,
  ) {
    accountDeletionService.registerHandler(async (transaction, userId) => {
      await postsRepository.lockPostsOfUser(transaction, userId);
      await postsRepository.deleteUserReactions(transaction, userId);
      postEventsService.broadcastEvent(transaction, 'author:removed', { authorId: userId });
    });
  }

  /** Repeating a request returns the stored post and has no other effect. */
  async createPost(request: PostRequest, authorId: string): Promise<FeedPost> {
    this.wordFilterService.assertAllowedText(request.text);
    if (request.hallId) await this.hallsService.getHall(request.hallId);
    if (request.modelId) await this.modelsService.getModel(request.modelId);

    const post = { ...request, authorId, mediaIds: request.photos.map(getMediaId) };
    const isInserted = await this.database.runMemberTransaction([authorId], (transaction) =>
      this.insertPost(transaction, post),
    );
    if (!isInserted && !(await this.postsRepository.hasIdenticalPost(post)))
      throw new ApiError('already_published', `id (${post.id}) belongs to a different post`);
    return this.feedService.getPost(post.id, authorId);
  }

  deletePost(postId: string, authorId: string): Promise<void> {
    return this.database.runMemberTransaction([authorId], async (transaction) => {
      const mediaIds = await this.postsRepository.deletePost(transaction, postId, authorId);
      if (!mediaIds) throw createMissingPostError(postId);
      this.postEventsService.broadcastEvent(transaction, 'content:removed', { cause: 'deleted', postId });
      transaction.runAfterCommit(() => this.mediaService.removeUnattachedMedia(mediaIds));
    });
  }

  setLike(postId: string, userId: string, isLiked: boolean): Promise<LikeState> {
    return this.database.runMemberTransaction([userId], async (transaction) => {
      await this.lockVisiblePost(transaction, postId, userId);
      return {
        isLiked,
        likeCount: await this.postsRepository.updateLike(transaction, postId, userId, isLiked),
      };
    });
  }

  /** The post's row lock serialises every change to its likes, replies and reports. */
  lockPost(transaction: Queryable, postId: string): Promise<void> {
    return this.postsRepository.lockPost(transaction, postId);
  }

  /** Like lockPost, but throws not_found unless the viewer can see the post. Returns the author's id. */
  async lockVisiblePost(transaction: Queryable, postId: string, viewerId: string): Promise<string> {
    const authorId = await this.postsRepository.lockVisiblePost(transaction, postId, viewerId);
    if (!authorId) throw createMissingPostError(postId);
    return authorId;
  }

  async setPostState(transaction: Transaction, postId: string, state: ContentState): Promise<void> {
    await this.postsRepository.updatePostState(transaction, postId, state);
    if (state === 'hidden')
      this.postEventsService.broadcastEvent(transaction, 'content:removed', { cause: 'hidden', postId });
  }

  /** Returns false when the id exists. */
  private async insertPost(transaction: Transaction, post: NewPost): Promise<boolean> {
    const { id, authorId, hallId, modelId, tag } = post;
    if (!(await this.postsRepository.insertPost(transaction, post, this.clock.getCurrentDate())))
      return false;
    await this.rateLimitsService.consumeLimit(POST_LIMIT, authorId, transaction);
    await this.mediaService.attachMedia(transaction, post.mediaIds, authorId, id);
    if (hallId)
      await this.missionProgressService.recordPost(transaction, { userId: authorId, hallId, postId: id });
    this.postEventsService.broadcastEvent(transaction, 'post:new', { id, authorId, hallId, modelId, tag });
    return true;
  }
}
