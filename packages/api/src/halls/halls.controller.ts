import { Controller, Get, Param, Query } from '@nestjs/common';
import { Access } from '../access/access.decorator.ts';
import { catalogIdSchema } from '../http/common.schemas.ts';
import { ResponseSchema } from '../http/response-schema.decorator.ts';
import {
  hallDetailSchema,
  hallListSchema,
  hallMarkerListSchema,
  hallMarkerQuerySchema,
  hallMarkerVersionSchema,
  hallSearchQuerySchema,
  nearbyHallListSchema,
  nearbyHallsQuerySchema,
  type HallDetail,
  type HallList,
  type HallMarkerList,
  type HallMarkerQuery,
  type HallMarkerVersion,
  type HallSearchQuery,
  type NearbyHallList,
  type NearbyHallsQuery,
} from './halls.schemas.ts';
import { HallsService } from './halls.service.ts';

@Controller('halls')
export class HallsController {
  constructor(private readonly hallsService: HallsService) {}

  @Get()
  @Access('guest')
  @ResponseSchema(hallListSchema)
  searchHalls(@Query({ schema: hallSearchQuerySchema }) query: HallSearchQuery): Promise<HallList> {
    return this.hallsService.searchHalls(query);
  }

  @Get('nearby')
  @Access('guest')
  @ResponseSchema(nearbyHallListSchema)
  listNearbyHalls(
    @Query({ schema: nearbyHallsQuerySchema }) query: NearbyHallsQuery,
  ): Promise<NearbyHallList> {
    return this.hallsService.listNearbyHalls(query);
  }

  @Get('markers')
  @Access('guest')
  @ResponseSchema(hallMarkerListSchema)
  listHallMarkers(
    @Query({ schema: hallMarkerQuerySchema }) { cursor }: HallMarkerQuery,
  ): Promise<HallMarkerList> {
    return this.hallsService.listMarkers(cursor);
  }

  /** A client reads this before the pages, so that its next check detects a change during the download. */
  @Get('markers/version')
  @Access('guest')
  @ResponseSchema(hallMarkerVersionSchema)
  getHallMarkerVersion(): Promise<HallMarkerVersion> {
    return this.hallsService.getMarkerVersion();
  }

  @Get(':hallId')
  @Access('guest')
  @ResponseSchema(hallDetailSchema)
  getHall(@Param('hallId', { schema: catalogIdSchema }) hallId: string): Promise<HallDetail> {
    return this.hallsService.getHallDetail(hallId);
  }
}
