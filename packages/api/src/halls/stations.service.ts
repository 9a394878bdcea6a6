import { Injectable } from '@nestjs/common';
import { normalizeStationName } from './normalize-station-name.ts';
import { StationsRepository } from './stations.repository.ts';
import type { Station, StationSearchQuery } from './stations.schemas.ts';

@Injectable()
export class StationsService {
  constructor(private readonly stationsRepository: StationsRepository) {}

  async searchStations({ q, prefecture }: StationSearchQuery): Promise<Station[]> {
    const prefix = normalizeStationName(q);
    return prefix === '' ? [] : this.stationsRepository.listStationsByPrefix(prefix, prefecture);
  }
}
