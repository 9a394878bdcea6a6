import { Controller, Get, Param, Query } from '@nestjs/common';
import { Access } from '../access/access.decorator.ts';
import { catalogIdSchema } from '../http/common.schemas.ts';
import { ResponseSchema } from '../http/response-schema.decorator.ts';
import {
  hallDetailSchema,
  hallListSchema,
  hallMarkerListSchema,
  hallSearchQuerySchema,
  nearbyHallListSchema,
  nearbyHallsQuerySchema,
  type HallDetail,
  type HallList,
  type HallMarkerList,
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

  /** The map clusters every hall's position on the device, so the list has one page. */
  @Get('markers')
  @Access('guest')
  @ResponseSchema(hallMarkerListSchema)
  listHallMarkers(): Promise<HallMarkerList> {
    return this.hallsService.listMarkers();
  }

  @Get(':hallId')
  @Access('guest')
  @ResponseSchema(hallDetailSchema)
  getHall(@Param('hallId', { schema: catalogIdSchema }) hallId: string): Promise<HallDetail> {
    return this.hallsService.getHallDetail(hallId);
  }
}
