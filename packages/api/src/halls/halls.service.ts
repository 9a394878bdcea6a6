import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { getDistanceMeters, splitSearchTerms } from '@rokuscope/shared';
import type { Queryable } from '../database/database.ts';
import { ApiError } from '../http/api-error.ts';
import { HallMarkersRepository } from './hall-markers.repository.ts';
import { HallSearchRepository } from './hall-search.repository.ts';
import { HallsRepository, type HallFacts, type HallRecord } from './halls.repository.ts';
import type {
  Hall,
  HallDetail,
  HallList,
  HallMarkerList,
  HallMarkerVersion,
  HallSearchQuery,
  NearbyHallList,
  NearbyHallsQuery,
} from './halls.schemas.ts';

function createNotFoundError(hallId: string): ApiError {
  return new ApiError('not_found', `hallId (${hallId}) is not in the directory`);
}

@Injectable()
export class HallsService {
  constructor(
    private readonly hallMarkersRepository: HallMarkersRepository,
    private readonly hallsRepository: HallsRepository,
    private readonly hallSearchRepository: HallSearchRepository,
  ) {}

  async getHall(hallId: string): Promise<Hall> {
    const hall = await this.hallsRepository.findHall(hallId);
    if (!hall) throw createNotFoundError(hallId);
    return hall;
  }

  /** Throws hall_closed for a hall that has closed down. */
  async getOperatingHall(hallId: string): Promise<Hall> {
    const hall = await this.getHall(hallId);
    if (hall.isClosed) throw new ApiError('hall_closed', `Hall (${hallId}) is permanently closed`);
    return hall;
  }

  async getHallDetail(hallId: string): Promise<HallDetail> {
    const hall = (await this.listHallDetails([hallId])).at(0);
    if (!hall) throw createNotFoundError(hallId);
    return hall;
  }

  listHallDetails(hallIds: string[]): Promise<HallDetail[]> {
    return this.hallsRepository.listHallDetails(hallIds);
  }

  /** Returns the new hall's id. */
  async addHall(transaction: Queryable, hall: Omit<HallRecord, 'id'>): Promise<string> {
    const id = `hall_${randomUUID()}`;
    await this.hallsRepository.upsertHalls(transaction, [{ ...hall, id }]);
    return id;
  }

  confirmFacts(transaction: Queryable, hallId: string, facts: HallFacts, date: string): Promise<void> {
    return this.hallsRepository.confirmFacts(transaction, hallId, facts, date);
  }

  searchHalls({ q = '', ...filter }: HallSearchQuery): Promise<HallList> {
    return this.hallSearchRepository.listHalls({ ...filter, terms: splitSearchTerms(q) });
  }

  async listNearbyHalls({ q = '', lat, lng, ...filter }: NearbyHallsQuery): Promise<NearbyHallList> {
    const origin = { lat, lng };
    const page = await this.hallSearchRepository.listHalls({ ...filter, origin, terms: splitSearchTerms(q) });
    return {
      ...page,
      items: page.items.map((hall) => ({ ...hall, distanceM: Math.round(getDistanceMeters(origin, hall)) })),
    };
  }

  listMarkers(cursor: string | undefined): Promise<HallMarkerList> {
    return this.hallMarkersRepository.listMarkers(cursor);
  }

  getMarkerVersion(): Promise<HallMarkerVersion> {
    return this.hallMarkersRepository.getVersion();
  }
}
