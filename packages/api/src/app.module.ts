import { Module, type DynamicModule } from '@nestjs/common';
import { ScheduleModule } from '@nestjs/schedule';
import { AccessModule } from './access/access.module.ts';
import { AccountsModule } from './account/accounts.module.ts';
import { AuthModule } from './account/auth/auth.module.ts';
import { AdaptersModule, type ServerDependencies } from './adapters/adapters.module.ts';
import { BalanceModule } from './balance/balance.module.ts';
import { CalmChatModule } from './calm-chat/calm-chat.module.ts';
import { CardsModule } from './cards/cards.module.ts';
import { CheckinsModule } from './cards/checkins/checkins.module.ts';
import { MissionsModule } from './cards/missions/missions.module.ts';
import { DatabaseModule } from './database/database.module.ts';
import { EstimatesModule } from './estimates/estimates.module.ts';
import { PhotoJudgementsModule } from './estimates/photo/photo-judgements.module.ts';
import { EventsModule } from './events/events.module.ts';
import { TranslationsModule } from './guide/translations.module.ts';
import { HallAnalysesModule } from './hall-analysis/hall-analyses.module.ts';
import { HallsModule } from './halls/halls.module.ts';
import { HallSuggestionsModule } from './halls/suggestions/hall-suggestions.module.ts';
import { HealthModule } from './health/health.module.ts';
import { LegalPagesModule } from './legal-pages/legal-pages.module.ts';
import { MediaModule } from './media/media.module.ts';
import { ExplanationsModule } from './models/explanations/explanations.module.ts';
import { ModelsModule } from './models/models.module.ts';
import { AiReportsModule } from './moderation/ai-reports/ai-reports.module.ts';
import { ModerationModule } from './moderation/moderation.module.ts';
import { NotificationsModule } from './notifications/notifications.module.ts';
import { PlaySessionsModule } from './play-sessions/play-sessions.module.ts';
import { PostsModule } from './posts/posts.module.ts';
import { RealtimeModule } from './realtime/realtime.module.ts';

@Module({
  imports: [
    AccessModule,
    AccountsModule,
    AiReportsModule,
    AuthModule,
    BalanceModule,
    CalmChatModule,
    CardsModule,
    CheckinsModule,
    DatabaseModule,
    EstimatesModule,
    EventsModule,
    ExplanationsModule,
    HallAnalysesModule,
    HallsModule,
    HallSuggestionsModule,
    HealthModule,
    LegalPagesModule,
    MediaModule,
    MissionsModule,
    ModelsModule,
    ModerationModule,
    NotificationsModule,
    PhotoJudgementsModule,
    PostsModule,
    RealtimeModule,
    ScheduleModule.forRoot(),
    PlaySessionsModule,
    TranslationsModule,
  ],
})
export class AppModule {
  static register(dependencies: ServerDependencies): DynamicModule {
    return { module: AppModule, imports: [AdaptersModule.register(dependencies)] };
  }
}
