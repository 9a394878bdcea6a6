import { Injectable } from '@nestjs/common';
import { Database } from '../../database/database.ts';
import { createPage, PAGE_ROW_LIMIT } from '../../http/pagination.ts';
import type { AiReport, AiReportList, AiReportRequest } from './ai-reports.schemas.ts';

@Injectable()
export class AiReportsRepository {
  constructor(private readonly database: Database) {}

  /** Does nothing when the same report is already queued. */
  async insertReport({ task, reason, text }: AiReportRequest, createdAt: Date): Promise<void> {
    await this.database.query(
      `INSERT INTO ai_reports (task, reason, text, created_at)
       VALUES ($1, $2, $3, $4)
           ON CONFLICT DO NOTHING`,
      [task, reason, text, createdAt],
    );
  }

  async listReports(cursor = '0'): Promise<AiReportList> {
    const { rows } = await this.database.query<AiReport>(
      `SELECT id, task, reason, text, created_at AS "createdAt"
         FROM ai_reports
        WHERE id > $1
        ORDER BY id
        LIMIT ${PAGE_ROW_LIMIT}`,
      [cursor],
    );
    return createPage(rows, 'id');
  }

  async deleteReport(reportId: string): Promise<void> {
    await this.database.query('DELETE FROM ai_reports WHERE id = $1', [reportId]);
  }
}
