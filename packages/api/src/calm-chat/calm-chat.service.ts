import { Injectable } from '@nestjs/common';
import { AiService } from '../ai/ai.service.ts';
import type { Caller } from '../rate-limits/caller.ts';
import type { CalmReply, CalmRequest } from './calm-chat.schemas.ts';
import { createCalmPrompt } from './calm.prompt.ts';

/** Used by both the HTTP route and the socket gateway. Chat text is neither stored nor logged. */
@Injectable()
export class CalmChatService {
  constructor(private readonly aiService: AiService) {}

  async createReply(request: CalmRequest, caller: Caller): Promise<CalmReply> {
    const output = await this.aiService.runTask(createCalmPrompt(request), caller, { canUseReserve: true });
    return { messageId: request.id, ...output };
  }
}
