import { Controller, Get, Param, Query, Req, Res } from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { Access } from '../access/access.decorator.ts';
import { catalogIdSchema } from '../http/common.schemas.ts';
import { ResponseSchema } from '../http/response-schema.decorator.ts';
import { HallDirectoryService } from './directory/hall-directory.service.ts';
import {
  hallDetailSchema,
  hallDirectorySchema,
  hallListSchema,
  hallSearchQuerySchema,
  nearbyHallListSchema,
  nearbyHallsQuerySchema,
  type HallDetail,
  type HallList,
  type HallSearchQuery,
  type NearbyHallList,
  type NearbyHallsQuery,
} from './halls.schemas.ts';
import { HallsService } from './halls.service.ts';

@Controller('halls')
export class HallsController {
  constructor(
    private readonly hallDirectoryService: HallDirectoryService,
    private readonly hallsService: HallsService,
  ) {}

  @Get()
  @Access('guest')
  @ResponseSchema(hallListSchema)
  searchHalls(@Query({ schema: hallSearchQuerySchema }) query: HallSearchQuery): Promise<HallList> {
    return this.hallDirectoryService.searchHalls(query);
  }

  @Get('nearby')
  @Access('guest')
  @ResponseSchema(nearbyHallListSchema)
  listNearbyHalls(
    @Query({ schema: nearbyHallsQuerySchema }) query: NearbyHallsQuery,
  ): Promise<NearbyHallList> {
    return this.hallDirectoryService.listNearbyHalls(query);
  }

  /** The body is serialised and compressed once per version, not per request. */
  @Get('directory')
  @Access('guest')
  @ResponseSchema(hallDirectorySchema)
  @ApiResponse({ status: 304, description: 'If-None-Match has the current version.' })
  async getHallDirectory(@Req() { headers }: FastifyRequest, @Res() reply: FastifyReply): Promise<void> {
    const { version, body, gzipBody } = await this.hallDirectoryService.getEncodedDirectory();
    const entityTag = `"${version}"`;
    reply.header('ETag', entityTag);
    if (headers['if-none-match']?.includes(entityTag)) return reply.status(304).send();

    reply.type('application/json; charset=utf-8');
    if (!headers['accept-encoding']?.includes('gzip')) return reply.send(body);
    return reply.header('Content-Encoding', 'gzip').send(gzipBody);
  }

  @Get(':hallId')
  @Access('guest')
  @ResponseSchema(hallDetailSchema)
  getHall(@Param('hallId', { schema: catalogIdSchema }) hallId: string): Promise<HallDetail> {
    return this.hallsService.getHallDetail(hallId);
  }
}
