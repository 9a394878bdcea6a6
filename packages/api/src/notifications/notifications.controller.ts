import { Body, Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import { Access } from '../access/access.decorator.ts';
import type { AuthUser } from '../access/auth-user.ts';
import { CurrentUser } from '../access/current-user.decorator.ts';
import { pageQuerySchema, type PageQuery } from '../http/pagination.ts';
import { ResponseSchema } from '../http/response-schema.decorator.ts';
import {
  notificationPageSchema,
  readMarkerSchema,
  type NotificationPage,
  type ReadMarker,
} from './notifications.schemas.ts';
import { NotificationsService } from './notifications.service.ts';

@Controller('me/notifications')
export class NotificationsController {
  constructor(private readonly notificationsService: NotificationsService) {}

  @Get()
  @Access('member')
  @ResponseSchema(notificationPageSchema)
  listNotifications(
    @Query({ schema: pageQuerySchema }) { cursor }: PageQuery,
    @CurrentUser() user: AuthUser,
  ): Promise<NotificationPage> {
    return this.notificationsService.listNotifications(user.id, cursor);
  }

  @Post('read')
  @Access('member', { allowsBanned: true })
  @HttpCode(204)
  markNotificationsRead(
    @Body({ schema: readMarkerSchema }) { lastReadId }: ReadMarker,
    @CurrentUser() user: AuthUser,
  ): Promise<void> {
    return this.notificationsService.markNotificationsRead(user.id, lastReadId);
  }
}
