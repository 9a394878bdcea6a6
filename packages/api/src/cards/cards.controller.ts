import { Controller, Get, Param, Post, Res } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { Access } from '../access/access.decorator.ts';
import type { AuthUser } from '../access/auth-user.ts';
import { CurrentUser } from '../access/current-user.decorator.ts';
import { catalogIdSchema } from '../http/common.schemas.ts';
import { ResponseSchema } from '../http/response-schema.decorator.ts';
import {
  cardCollectionSchema,
  packOpeningSchema,
  type CardCollection,
  type PackOpening,
} from './cards.schemas.ts';
import { CardsService } from './cards.service.ts';

@Controller()
export class CardsController {
  constructor(private readonly cardsService: CardsService) {}

  @Get('cards')
  @Access('guest')
  @ResponseSchema(cardCollectionSchema)
  getCardCollection(@CurrentUser() user: AuthUser | undefined): Promise<CardCollection> {
    return this.cardsService.getCollection(user?.id);
  }

  @Get('cards/:cardId/image')
  @Access('guest')
  @ApiOkResponse({ content: { 'image/webp': { schema: { type: 'string', format: 'binary' } } } })
  async getCardImage(
    @Param('cardId', { schema: catalogIdSchema }) cardId: string,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    const image = await this.cardsService.getImage(cardId);
    await reply.type('image/webp').header('Cache-Control', 'public, max-age=31536000, immutable').send(image);
  }

  @Post('packs/:ownedPackId/open')
  @Access('member')
  @ResponseSchema(packOpeningSchema)
  openPack(
    @CurrentUser() user: AuthUser,
    @Param('ownedPackId', { schema: z.uuid() }) ownedPackId: string,
  ): Promise<PackOpening> {
    return this.cardsService.openPack(user.id, ownedPackId);
  }
}
