import { Body, Controller, Delete, Get, HttpCode, Param, Post, Query } from '@nestjs/common';
import { Access } from '../../access/access.decorator.ts';
import { serialIdSchema } from '../../http/common.schemas.ts';
import { pageQuerySchema, type PageQuery } from '../../http/pagination.ts';
import { ResponseSchema } from '../../http/response-schema.decorator.ts';
import { CurrentCaller, type Caller } from '../../rate-limits/caller.ts';
import {
  aiReportListSchema,
  aiReportRequestSchema,
  type AiReportList,
  type AiReportRequest,
} from './ai-reports.schemas.ts';
import { AiReportsService } from './ai-reports.service.ts';

@Controller('ai/reports')
export class AiReportsController {
  constructor(private readonly aiReportsService: AiReportsService) {}

  @Post()
  @Access('guest')
  @HttpCode(204)
  reportAiAnswer(
    @Body({ schema: aiReportRequestSchema }) request: AiReportRequest,
    @CurrentCaller() caller: Caller,
  ): Promise<void> {
    return this.aiReportsService.createReport(request, caller);
  }

  @Get()
  @Access('moderator')
  @ResponseSchema(aiReportListSchema)
  listAiReports(@Query({ schema: pageQuerySchema }) query: PageQuery): Promise<AiReportList> {
    return this.aiReportsService.listReports(query.cursor);
  }

  @Delete(':reportId')
  @Access('moderator')
  @HttpCode(204)
  closeAiReport(@Param('reportId', { schema: serialIdSchema }) reportId: string): Promise<void> {
    return this.aiReportsService.closeReport(reportId);
  }
}
