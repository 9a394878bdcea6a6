import { Module } from '@nestjs/common';
import { AiModule } from '../ai/ai.module.ts';
import { CalmChatController } from './calm-chat.controller.ts';
import { CalmChatGateway } from './calm-chat.gateway.ts';
import { CalmChatService } from './calm-chat.service.ts';

@Module({
  imports: [AiModule],
  controllers: [CalmChatController],
  providers: [CalmChatGateway, CalmChatService],
})
export class CalmChatModule {}
