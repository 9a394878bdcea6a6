import { Body, Controller, HttpCode, Ip, Post } from '@nestjs/common';
import { ApiNoContentResponse } from '@nestjs/swagger';
import { Access } from '../access/access.decorator.ts';
import { usageEventBatchSchema, type UsageEventBatch } from './events.schemas.ts';
import { EventsService } from './events.service.ts';

@Controller('events')
export class EventsController {
  constructor(private readonly eventsService: EventsService) {}

  @Post()
  @Access('guest')
  @HttpCode(204)
  @ApiNoContentResponse()
  recordUsageEvents(
    @Body({ schema: usageEventBatchSchema }) batch: UsageEventBatch,
    @Ip() clientAddress: string,
  ): Promise<void> {
    return this.eventsService.recordEvents(batch, clientAddress);
  }
}
