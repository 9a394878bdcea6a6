import { Module } from '@nestjs/common';
import { AccountDeletionModule } from '../account/account-deletion.module.ts';
import { MissionsModule } from '../cards/missions/missions.module.ts';
import { HallsModule } from '../halls/halls.module.ts';
import { MediaModule } from '../media/media.module.ts';
import { ModelsModule } from '../models/models.module.ts';
import { NotificationsModule } from '../notifications/notifications.module.ts';
import { RateLimitsModule } from '../rate-limits/rate-limits.module.ts';
import { RealtimeModule } from '../realtime/realtime.module.ts';
import { WordFilterModule } from '../word-filter/word-filter.module.ts';
import { BlocksController } from './blocks/blocks.controller.ts';
import { BlocksRepository } from './blocks/blocks.repository.ts';
import { BlocksService } from './blocks/blocks.service.ts';
import { FeedRepository } from './feed.repository.ts';
import { FeedService } from './feed.service.ts';
import { PostEventsService } from './post-events.service.ts';
import { PostsController } from './posts.controller.ts';
import { PostsRepository } from './posts.repository.ts';
import { PostsService } from './posts.service.ts';
import { RepliesController } from './replies/replies.controller.ts';
import { RepliesRepository } from './replies/replies.repository.ts';
import { RepliesService } from './replies/replies.service.ts';
import { WebPageController } from './web-page/web-page.controller.ts';

@Module({
  imports: [
    AccountDeletionModule,
    HallsModule,
    MediaModule,
    MissionsModule,
    ModelsModule,
    NotificationsModule,
    RateLimitsModule,
    RealtimeModule,
    WordFilterModule,
  ],
  controllers: [BlocksController, PostsController, RepliesController, WebPageController],
  providers: [
    BlocksRepository,
    BlocksService,
    FeedRepository,
    FeedService,
    PostEventsService,
    PostsRepository,
    PostsService,
    RepliesRepository,
    RepliesService,
  ],
  exports: [PostsService, RepliesService],
})
export class PostsModule {}
