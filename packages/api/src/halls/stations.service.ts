import { Injectable } from '@nestjs/common';
import { listStationPrefixes } from '@rokuscope/shared';
import { StationsRepository } from './stations.repository.ts';
import type { Station, StationSearchQuery } from './stations.schemas.ts';

@Injectable()
export class StationsService {
  constructor(private readonly stationsRepository: StationsRepository) {}

  searchStations({ q, prefecture }: StationSearchQuery): Promise<Station[]> {
    return this.stationsRepository.listStationsByPrefix(listStationPrefixes(q), prefecture);
  }
}
