import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { Injectable } from '@nestjs/common';
import {
  getDistanceMeters,
  normalizeSearchText,
  searchHalls,
  type Coordinates,
  type HallFilter,
  type Prefecture,
} from '@rokuscope/shared';
import { createPage, PAGE_ROW_LIMIT } from '../../http/pagination.ts';
import type {
  DirectoryHall,
  HallDirectory,
  HallList,
  HallSearchQuery,
  NearbyHallList,
  NearbyHallsQuery,
} from '../halls.schemas.ts';
import { StationsRepository } from '../stations.repository.ts';
import { HallDirectoryRepository } from './hall-directory.repository.ts';
import { HallKeywordBuilder } from './hall-keywords.ts';
import { isInPrefecture, type ReferencePoint } from './is-in-prefecture.ts';

export type EncodedDirectory = { version: string; body: Buffer; gzipBody: Buffer };

type DirectorySnapshot = {
  halls: DirectoryHall[];
  referencePoints: ReferencePoint[];
  encoding?: Promise<EncodedDirectory>;
};

/** The version is a hash, so an import that changes nothing causes no download. */
async function encodeDirectory(halls: DirectoryHall[]): Promise<EncodedDirectory> {
  const version = createHash('sha256').update(JSON.stringify(halls)).digest('base64url');
  const body = Buffer.from(JSON.stringify({ version, halls } satisfies HallDirectory));
  return { version, body, gzipBody: await promisify(gzip)(body) };
}

/** Holds every hall in memory, and reloads them when the database's revision has changed. */
@Injectable()
export class HallDirectoryService {
  private cache: { revision: string; snapshot: Promise<DirectorySnapshot> } | undefined;

  constructor(
    private readonly hallDirectoryRepository: HallDirectoryRepository,
    private readonly stationsRepository: StationsRepository,
  ) {}

  async getEncodedDirectory(): Promise<EncodedDirectory> {
    const snapshot = await this.getSnapshot();
    return (snapshot.encoding ??= encodeDirectory(snapshot.halls));
  }

  searchHalls({ q, cursor, ...filter }: HallSearchQuery): Promise<HallList> {
    return this.listPage({ ...filter, query: q }, cursor);
  }

  async listNearbyHalls({ q, cursor, lat, lng, ...filter }: NearbyHallsQuery): Promise<NearbyHallList> {
    const origin = { lat, lng };
    const { items, nextCursor } = await this.listPage({ ...filter, query: q, origin }, cursor);
    return {
      items: items.map((hall) => ({ ...hall, distanceM: Math.round(getDistanceMeters(origin, hall)) })),
      nextCursor,
    };
  }

  async isInPrefecture(position: Coordinates, prefecture: Prefecture): Promise<boolean> {
    return isInPrefecture(position, prefecture, (await this.getSnapshot()).referencePoints);
  }

  /** `cursor` is the id of the previous page's last hall. The list ends if that hall no longer matches. */
  private async listPage(filter: HallFilter, cursor: string | undefined): Promise<HallList> {
    const halls = searchHalls((await this.getSnapshot()).halls, filter);
    const startIndex = cursor ? halls.findIndex(({ id }) => id === cursor) + 1 : 0;
    if (cursor && startIndex === 0) return { items: [], nextCursor: null };
    return createPage(halls.slice(startIndex, startIndex + PAGE_ROW_LIMIT), 'id');
  }

  /** Reads the revision before the rows, so that a write in between causes another reload. */
  private async getSnapshot(): Promise<DirectorySnapshot> {
    const revision = await this.hallDirectoryRepository.getRevision();
    if (this.cache?.revision !== revision) {
      const snapshot = this.loadSnapshot();
      this.cache = { revision, snapshot };
      snapshot.catch(() => (this.cache = undefined));
    }
    return this.cache.snapshot;
  }

  private async loadSnapshot(): Promise<DirectorySnapshot> {
    const [rows, names, stations] = await Promise.all([
      this.hallDirectoryRepository.listHalls(),
      this.hallDirectoryRepository.listNameSpellings(),
      this.stationsRepository.listStationKeywords(),
    ]);
    const keywordBuilder = new HallKeywordBuilder(names, stations);
    const halls = rows.map((hall) => ({
      ...hall,
      searchText: `${normalizeSearchText(hall.name)} ${normalizeSearchText(hall.address)}`,
      keywords: keywordBuilder.buildKeywords(hall),
    }));
    return { halls, referencePoints: [...halls, ...stations] };
  }
}
