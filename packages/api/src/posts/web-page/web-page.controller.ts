import { Controller, Get, Param, Query, Req, Res } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { DEEP_LINK_PREFIX } from '@rokuscope/shared';
import type { FastifyReply, FastifyRequest } from 'fastify';
import Mustache from 'mustache';
import { Access } from '../../access/access.decorator.ts';
import { FeedService } from '../feed.service.ts';
import {
  postParamsSchema,
  webPageQuerySchema,
  type PostParams,
  type WebPageQuery,
} from '../posts.schemas.ts';
import { WEB_PAGE_TEMPLATE } from './web-page.template.ts';
import { WEB_PAGE_TEXTS } from './web-page.texts.ts';

const DATE_FORMAT = { dateStyle: 'medium', timeStyle: 'short', timeZone: 'Asia/Tokyo' } as const;

/** Serves the HTML page that a shared link opens. Messaging apps neither link nor preview the app's own URL scheme. */
@Controller()
export class WebPageController {
  constructor(private readonly feedService: FeedService) {}

  @Get('posts/:postId/page')
  @Access('guest')
  @ApiOkResponse({ content: { 'text/html': { schema: { type: 'string' } } } })
  async getPostWebPage(
    @Param({ schema: postParamsSchema }) { postId }: PostParams,
    @Query({ schema: webPageQuerySchema }) { lang }: WebPageQuery,
    @Req() request: FastifyRequest,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<string> {
    const post = await this.feedService.findPost(postId, undefined);
    reply.type('text/html; charset=utf-8').status(post ? 200 : 404);
    return Mustache.render(WEB_PAGE_TEMPLATE, {
      lang,
      post,
      texts: WEB_PAGE_TEXTS[lang],
      dateText: post && new Date(post.createdAt).toLocaleString(lang, DATE_FORMAT),
      origin: `${request.protocol}://${request.host}`,
      appUrl: DEEP_LINK_PREFIX + (post ? `posts/${post.id}` : 'feed'),
    });
  }
}
