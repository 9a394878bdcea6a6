import { Injectable } from '@nestjs/common';
import { splitSearchTerms, type MachineModel } from '@rokuscope/shared';
import { Clock } from '../adapters/clock.ts';
import { ApiError } from '../http/api-error.ts';
import { ModelsService } from '../models/models.service.ts';
import { FeedRepository } from './feed.repository.ts';
import { createPostSearch } from './post-search.ts';
import type { FeedPost, PostPage, PostQuery, PostState } from './posts.schemas.ts';

/** The models are cached, because reading them takes longer than a search and only import:catalog changes them. */
const MODEL_CACHE_DURATION_MS = 60_000;

export function createMissingPostError(postId: string): ApiError {
  return new ApiError('not_found', `postId (${postId}) does not exist`);
}

@Injectable()
export class FeedService {
  private modelCache = { models: [] as MachineModel[], expiresAtMs: 0 };

  constructor(
    private readonly clock: Clock,
    private readonly feedRepository: FeedRepository,
    private readonly modelsService: ModelsService,
  ) {}

  async listPosts({ q, ...filter }: PostQuery, viewerId: string | undefined): Promise<PostPage> {
    if (!q) return this.feedRepository.listPosts(filter, viewerId);
    const terms = splitSearchTerms(q);
    if (terms.length === 0) return { items: [], nextCursor: null };
    const search = createPostSearch(terms, await this.getModels());
    return this.feedRepository.listPosts({ ...filter, search }, viewerId);
  }

  listOwnPosts(authorId: string, cursor: string | undefined): Promise<PostPage> {
    return this.feedRepository.listPosts({ authorId, cursor }, authorId);
  }

  listPostStates(postIds: string[], viewerId: string | undefined): Promise<PostState[]> {
    return this.feedRepository.listPostStates(postIds, viewerId);
  }

  async findPost(postId: string, viewerId: string | undefined): Promise<FeedPost | undefined> {
    const { items } = await this.feedRepository.listPosts({ postId }, viewerId);
    return items[0];
  }

  async getPost(postId: string, viewerId: string | undefined): Promise<FeedPost> {
    const post = await this.findPost(postId, viewerId);
    if (!post) throw createMissingPostError(postId);
    return post;
  }

  private async getModels(): Promise<MachineModel[]> {
    const nowMs = this.clock.getCurrentDate().getTime();
    if (nowMs >= this.modelCache.expiresAtMs)
      this.modelCache = {
        models: await this.modelsService.listModels(),
        expiresAtMs: nowMs + MODEL_CACHE_DURATION_MS,
      };
    return this.modelCache.models;
  }
}
