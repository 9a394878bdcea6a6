import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { DAILY_POST_LIMIT, DAY_MS, MAX_POST_PHOTOS } from '@rokuscope/shared';
import type { AuthUser } from '../access/auth-user.ts';
import { AccountDeletionService } from '../account/account-deletion.service.ts';
import { Clock } from '../adapters/clock.ts';
import { Database, type Queryable } from '../database/database.ts';
import { ApiError } from '../http/api-error.ts';
import { RateLimitsService, type RateLimit } from '../rate-limits/rate-limits.service.ts';
import { encodeImage } from './encode-image.ts';
import { MediaFiles } from './media-files.ts';
import { MediaRepository } from './media.repository.ts';
import { getMediaUrl, type MediaVariant, type UploadedMedia } from './media.schemas.ts';

/** Twice the number of photos that one member can post per day, which allows for retries. */
const UPLOAD_LIMIT: RateLimit = {
  scope: 'media',
  limit: 2 * DAILY_POST_LIMIT * MAX_POST_PHOTOS,
  period: 'day',
  errorCode: 'rate_limited',
};

function createMissingMediaError(mediaId: string): ApiError {
  return new ApiError('not_found', `mediaId (${mediaId}) does not exist`);
}

@Injectable()
export class MediaService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly mediaFiles: MediaFiles,
    private readonly mediaRepository: MediaRepository,
    private readonly rateLimitsService: RateLimitsService,
    accountDeletionService: AccountDeletionService,
  ) {
    accountDeletionService.registerHandler(async (transaction, userId) => {
      const mediaIds = await mediaRepository.listOwnedMediaIds(transaction, userId);
      transaction.runAfterCommit(() => this.removeUnattachedMedia(mediaIds));
    });
  }

  async storeImage(ownerId: string, input: Buffer): Promise<UploadedMedia> {
    const limits = [{ ...UPLOAD_LIMIT, subject: ownerId }];
    const refundLimits = await this.rateLimitsService.consumeLimits(limits);
    const images = await encodeImage(input);
    const mediaId = randomUUID();
    // The row is inserted before the files are written, so removeExpiredMedia finds the files of an interrupted
    // upload.
    await this.mediaRepository.insertMedia(mediaId, ownerId, this.clock.getCurrentDate());
    try {
      await this.mediaFiles.writeFiles(mediaId, images);
    } catch (error) {
      await refundLimits(limits);
      throw error;
    }
    return { url: getMediaUrl(mediaId) };
  }

  async readImage(mediaId: string, variant: MediaVariant, viewer: AuthUser | undefined): Promise<Buffer> {
    if (!(await this.mediaRepository.isMediaReadable(mediaId, viewer)))
      throw createMissingMediaError(mediaId);
    const image = await this.mediaFiles.readFile(mediaId.toLowerCase(), variant);
    // A row can exist without its files during a deletion, or after a database backup was restored.
    if (!image) throw createMissingMediaError(mediaId);
    return image;
  }

  async attachMedia(
    transaction: Queryable,
    mediaIds: string[],
    ownerId: string,
    postId: string,
  ): Promise<void> {
    const attachedCount = await this.mediaRepository.attachMedia(transaction, mediaIds, ownerId, postId);
    if (attachedCount < mediaIds.length)
      throw new ApiError(
        'photo_unavailable',
        `photos (${mediaIds.join(', ')}) must be distinct unused uploads of the author`,
      );
  }

  /** If a file cannot be removed, the deletion of its row is rolled back, so removeExpiredMedia retries it. */
  async removeUnattachedMedia(mediaIds: string[]): Promise<void> {
    for (const mediaId of mediaIds) {
      await this.database.runTransaction(async (transaction) => {
        if (await this.mediaRepository.deleteUnattachedMedia(transaction, mediaId))
          await this.mediaFiles.removeFiles(mediaId);
      });
    }
  }

  @Cron(CronExpression.EVERY_HOUR)
  async removeExpiredMedia(): Promise<void> {
    const createdBefore = new Date(this.clock.getCurrentDate().getTime() - DAY_MS);
    await this.removeUnattachedMedia(await this.mediaRepository.listUnattachedMediaIds(createdBefore));
  }
}
