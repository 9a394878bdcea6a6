import { Module } from '@nestjs/common';
import { PostsModule } from '../posts/posts.module.ts';
import { RateLimitsModule } from '../rate-limits/rate-limits.module.ts';
import { ModerationController } from './moderation.controller.ts';
import { ModerationRepository } from './moderation.repository.ts';
import { ModerationService } from './moderation.service.ts';

@Module({
  imports: [PostsModule, RateLimitsModule],
  controllers: [ModerationController],
  providers: [ModerationRepository, ModerationService],
})
export class ModerationModule {}
