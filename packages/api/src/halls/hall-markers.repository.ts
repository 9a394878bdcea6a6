import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.ts';
import { createPage } from '../http/pagination.ts';
import type { HallMarker, HallMarkerList, HallMarkerVersion } from './halls.schemas.ts';

const MARKER_PAGE_SIZE = 1000;

@Injectable()
export class HallMarkersRepository {
  constructor(private readonly database: Database) {}

  /** `cursor` is the id of the previous page's last hall. */
  async listMarkers(cursor = ''): Promise<HallMarkerList> {
    const { rows } = await this.database.query<HallMarker>(
      `SELECT id, lat, lng FROM halls WHERE NOT is_closed AND id > $1 ORDER BY id LIMIT ${MARKER_PAGE_SIZE + 1}`,
      [cursor],
    );
    return createPage(rows, 'id', MARKER_PAGE_SIZE);
  }

  async getVersion(): Promise<HallMarkerVersion> {
    const { rows } = await this.database.query<HallMarkerVersion>(
      'SELECT extract(epoch FROM changed_at)::text AS version FROM hall_marker_version',
    );
    return rows[0];
  }
}
