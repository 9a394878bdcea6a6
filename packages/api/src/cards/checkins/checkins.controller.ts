import { Body, Controller, Get, Post } from '@nestjs/common';
import { Access } from '../../access/access.decorator.ts';
import type { AuthUser } from '../../access/auth-user.ts';
import { CurrentUser } from '../../access/current-user.decorator.ts';
import { ResponseSchema } from '../../http/response-schema.decorator.ts';
import {
  checkinListSchema,
  checkinRequestSchema,
  checkinSchema,
  type Checkin,
  type CheckinList,
  type CheckinRequest,
} from './checkins.schemas.ts';
import { CheckinsService } from './checkins.service.ts';

@Controller('checkins')
export class CheckinsController {
  constructor(private readonly checkinsService: CheckinsService) {}

  @Post()
  @Access('member')
  @ResponseSchema(checkinSchema, 201)
  createCheckin(
    @CurrentUser() user: AuthUser,
    @Body({ schema: checkinRequestSchema }) request: CheckinRequest,
  ): Promise<Checkin> {
    return this.checkinsService.createCheckin(user.id, request);
  }

  @Get('today')
  @Access('member')
  @ResponseSchema(checkinListSchema)
  async listTodaysCheckins(@CurrentUser() user: AuthUser): Promise<CheckinList> {
    return { items: await this.checkinsService.listTodaysCheckins(user.id), nextCursor: null };
  }
}
