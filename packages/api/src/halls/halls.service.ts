import { Injectable } from '@nestjs/common';
import { getDistanceMeters, splitSearchTerms } from '@rokuscope/shared';
import { ApiError } from '../http/api-error.ts';
import { HallSearchRepository } from './hall-search.repository.ts';
import { HallsRepository } from './halls.repository.ts';
import type {
  Hall,
  HallDetail,
  HallList,
  HallMarkerList,
  HallSearchQuery,
  NearbyHallList,
  NearbyHallsQuery,
} from './halls.schemas.ts';

@Injectable()
export class HallsService {
  constructor(
    private readonly hallsRepository: HallsRepository,
    private readonly hallSearchRepository: HallSearchRepository,
  ) {}

  async getHall(hallId: string): Promise<Hall> {
    const hall = await this.hallsRepository.findHall(hallId);
    if (!hall) throw new ApiError('not_found', `hallId (${hallId}) is not in the directory`);
    return hall;
  }

  async getHallDetail(hallId: string): Promise<HallDetail> {
    const [hall, installedModels] = await Promise.all([
      this.getHall(hallId),
      this.hallsRepository.listInstalledModels(hallId),
    ]);
    return { ...hall, installedModels };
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

  async listMarkers(): Promise<HallMarkerList> {
    return { items: await this.hallsRepository.listMarkers(), nextCursor: null };
  }
}
