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

  /** Returns at most one page, because the results are a search field's suggestions. */
  @Get()
  @Access('guest')
  @ResponseSchema(stationListSchema)
  async searchStations(
    @Query({ schema: stationSearchQuerySchema }) query: StationSearchQuery,
  ): Promise<StationList> {
    return { items: await this.stationsService.searchStations(query), nextCursor: null };
  }
}
