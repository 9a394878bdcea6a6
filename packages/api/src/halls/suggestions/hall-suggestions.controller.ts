import { Body, Controller, Get, HttpCode, Param, Post, Query } from '@nestjs/common';
import { Access } from '../../access/access.decorator.ts';
import type { AuthUser } from '../../access/auth-user.ts';
import { CurrentUser } from '../../access/current-user.decorator.ts';
import { serialIdSchema } from '../../http/common.schemas.ts';
import { pageQuerySchema, type PageQuery } from '../../http/pagination.ts';
import { ResponseSchema } from '../../http/response-schema.decorator.ts';
import {
  hallChangeSchema,
  hallSuggestionListSchema,
  ownSuggestionListSchema,
  ownSuggestionQuerySchema,
  type HallChange,
  type HallSuggestionList,
  type OwnSuggestionList,
  type OwnSuggestionQuery,
} from './hall-suggestions.schemas.ts';
import { HallSuggestionsService } from './hall-suggestions.service.ts';
import { SuggestionReviewService } from './suggestion-review.service.ts';

@Controller()
export class HallSuggestionsController {
  constructor(
    private readonly hallSuggestionsService: HallSuggestionsService,
    private readonly suggestionReviewService: SuggestionReviewService,
  ) {}

  @Post('hall-suggestions')
  @Access('member')
  @HttpCode(204)
  createHallSuggestion(
    @CurrentUser() user: AuthUser,
    @Body({ schema: hallChangeSchema }) change: HallChange,
  ): Promise<void> {
    return this.hallSuggestionsService.createSuggestion(user.id, change);
  }

  @Get('me/hall-suggestions')
  @Access('member', { allowsBanned: true })
  @ResponseSchema(ownSuggestionListSchema)
  listOwnHallSuggestions(
    @CurrentUser() user: AuthUser,
    @Query({ schema: ownSuggestionQuerySchema }) query: OwnSuggestionQuery,
  ): Promise<OwnSuggestionList> {
    return this.hallSuggestionsService.listOwnSuggestions(user.id, query);
  }

  @Get('moderation/hall-suggestions')
  @Access('moderator')
  @ResponseSchema(hallSuggestionListSchema)
  listHallSuggestions(
    @Query({ schema: pageQuerySchema }) { cursor }: PageQuery,
  ): Promise<HallSuggestionList> {
    return this.suggestionReviewService.listSuggestions(cursor);
  }

  @Post('moderation/hall-suggestions/:suggestionId/approve')
  @Access('moderator')
  @HttpCode(204)
  approveHallSuggestion(
    @Param('suggestionId', { schema: serialIdSchema }) suggestionId: string,
  ): Promise<void> {
    return this.suggestionReviewService.approveSuggestion(suggestionId);
  }

  @Post('moderation/hall-suggestions/:suggestionId/reject')
  @Access('moderator')
  @HttpCode(204)
  rejectHallSuggestion(
    @Param('suggestionId', { schema: serialIdSchema }) suggestionId: string,
  ): Promise<void> {
    return this.suggestionReviewService.rejectSuggestion(suggestionId);
  }
}
