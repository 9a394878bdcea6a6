import { Controller, Get, Query } from '@nestjs/common';
import { Access } from '../access/access.decorator.ts';
import { ResponseSchema } from '../http/response-schema.decorator.ts';
import {
  stationListSchema,
  stationSearchQuerySchema,
  type StationList,
  type StationSearchQuery,
} from './stations.schemas.ts';
import { StationsService } from './stations.service.ts';

@Controller('stations')
export class StationsController {
  constructor(private readonly stationsService: StationsService) {}

  /** Suggestions for a search field, so the list has one page. */
  @Get()
  @Access('guest')
  @ResponseSchema(stationListSchema)
  async searchStations(
    @Query({ schema: stationSearchQuerySchema }) query: StationSearchQuery,
  ): Promise<StationList> {
    return { items: await this.stationsService.searchStations(query), nextCursor: null };
  }
}
