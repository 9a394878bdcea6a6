import { Injectable } from '@nestjs/common';
import { Clock } from '../adapters/clock.ts';
import { Database, type Queryable, type Transaction } from '../database/database.ts';
import { ApiError } from '../http/api-error.ts';
import type { ContentState } from '../posts/posts.schemas.ts';
import { PostsService } from '../posts/posts.service.ts';
import { RepliesService } from '../posts/replies/replies.service.ts';
import { RateLimitsService, type RateLimit } from '../rate-limits/rate-limits.service.ts';
import { ModerationRepository } from './moderation.repository.ts';
import type { ClosedReportStatus, ReportQueue, ReportRequest, ReportTarget } from './moderation.schemas.ts';

const AUTO_HIDE_REPORT_COUNT = 5;
const REPORT_LIMIT: RateLimit = { scope: 'report', limit: 30, period: 'hour', errorCode: 'rate_limited' };

@Injectable()
export class ModerationService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly moderationRepository: ModerationRepository,
    private readonly postsService: PostsService,
    private readonly rateLimitsService: RateLimitsService,
    private readonly repliesService: RepliesService,
  ) {}

  createReport(report: ReportRequest, reporterId: string): Promise<void> {
    const targetId = report.replyId ?? report.postId;
    return this.database.runMemberTransaction([reporterId], async (transaction) => {
      const authorId = await this.lockVisibleTarget(transaction, report, reporterId);
      if (authorId === reporterId)
        throw new ApiError('forbidden', `target (${targetId}) belongs to the reporter`);
      const createdAt = this.clock.getCurrentDate();
      if (!(await this.moderationRepository.insertReport(transaction, report, reporterId, createdAt)))
        throw new ApiError('already_reported', `target (${targetId}) already has a report by this member`);
      await this.rateLimitsService.consumeLimit(REPORT_LIMIT, reporterId, transaction);

      const reportCount = await this.moderationRepository.countOpenReports(transaction, report);
      await this.setTargetState(
        transaction,
        report,
        reportCount >= AUTO_HIDE_REPORT_COUNT ? 'hidden' : 'reported',
      );
    });
  }

  listReportedContent(cursor: string | undefined): Promise<ReportQueue> {
    return this.moderationRepository.listReportedContent(cursor);
  }

  /** Throws not_found when `target` has no open report, so a moderator with a stale queue cannot reverse a decision. */
  closeReports(target: ReportTarget, status: ClosedReportStatus): Promise<void> {
    return this.database.runTransaction(async (transaction) => {
      await this.postsService.lockPost(transaction, target.postId);
      if (!(await this.moderationRepository.closeReports(transaction, target, status)))
        throw new ApiError('not_found', `target (${target.replyId ?? target.postId}) has no open report`);
      await this.setTargetState(transaction, target, status === 'actioned' ? 'hidden' : 'visible');
    });
  }

  /** Returns the id of the target's author. */
  private async lockVisibleTarget(
    transaction: Queryable,
    { postId, replyId }: ReportTarget,
    viewerId: string,
  ): Promise<string> {
    const postAuthorId = await this.postsService.lockVisiblePost(transaction, postId, viewerId);
    if (!replyId) return postAuthorId;
    return (await this.repliesService.getReply(transaction, { postId, replyId }, viewerId)).authorId;
  }

  private setTargetState(
    transaction: Transaction,
    { postId, replyId }: ReportTarget,
    state: ContentState,
  ): Promise<void> {
    return replyId
      ? this.repliesService.setReplyState(transaction, { postId, replyId }, state)
      : this.postsService.setPostState(transaction, postId, state);
  }
}
