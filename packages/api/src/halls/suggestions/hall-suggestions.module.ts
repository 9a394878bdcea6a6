import { Module } from '@nestjs/common';
import { ModelsModule } from '../../models/models.module.ts';
import { NotificationsModule } from '../../notifications/notifications.module.ts';
import { RateLimitsModule } from '../../rate-limits/rate-limits.module.ts';
import { HallsModule } from '../halls.module.ts';
import { HallSuggestionsController } from './hall-suggestions.controller.ts';
import { HallSuggestionsRepository } from './hall-suggestions.repository.ts';
import { HallSuggestionsService } from './hall-suggestions.service.ts';
import { SuggestionReviewService } from './suggestion-review.service.ts';

@Module({
  imports: [HallsModule, ModelsModule, NotificationsModule, RateLimitsModule],
  controllers: [HallSuggestionsController],
  providers: [HallSuggestionsRepository, HallSuggestionsService, SuggestionReviewService],
})
export class HallSuggestionsModule {}
