import { Body, Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import { Access } from '../access/access.decorator.ts';
import type { AuthUser } from '../access/auth-user.ts';
import { CurrentUser } from '../access/current-user.decorator.ts';
import { pageQuerySchema, type PageQuery } from '../http/pagination.ts';
import { ResponseSchema } from '../http/response-schema.decorator.ts';
import {
  reportQueueSchema,
  reportRequestSchema,
  reportTargetSchema,
  type ReportQueue,
  type ReportRequest,
  type ReportTarget,
} from './moderation.schemas.ts';
import { ModerationService } from './moderation.service.ts';

@Controller()
export class ModerationController {
  constructor(private readonly moderationService: ModerationService) {}

  @Post('reports')
  @Access('member')
  @HttpCode(204)
  createReport(
    @Body({ schema: reportRequestSchema }) report: ReportRequest,
    @CurrentUser() user: AuthUser,
  ): Promise<void> {
    return this.moderationService.createReport(report, user.id);
  }

  @Get('moderation/reports')
  @Access('moderator')
  @ResponseSchema(reportQueueSchema)
  listReportedContent(@Query({ schema: pageQuerySchema }) { cursor }: PageQuery): Promise<ReportQueue> {
    return this.moderationService.listReportedContent(cursor);
  }

  @Post('moderation/hide')
  @Access('moderator')
  @HttpCode(204)
  hideReportedContent(@Body({ schema: reportTargetSchema }) target: ReportTarget): Promise<void> {
    return this.moderationService.closeReports(target, 'actioned');
  }

  @Post('moderation/dismiss')
  @Access('moderator')
  @HttpCode(204)
  dismissReports(@Body({ schema: reportTargetSchema }) target: ReportTarget): Promise<void> {
    return this.moderationService.closeReports(target, 'dismissed');
  }
}
