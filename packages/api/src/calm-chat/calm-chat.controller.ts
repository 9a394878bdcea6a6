import { Body, Controller, Post } from '@nestjs/common';
import { Access } from '../access/access.decorator.ts';
import { ResponseSchema } from '../http/response-schema.decorator.ts';
import { CurrentCaller, type Caller } from '../rate-limits/caller.ts';
import { calmReplySchema, calmRequestSchema, type CalmReply, type CalmRequest } from './calm-chat.schemas.ts';
import { CalmChatService } from './calm-chat.service.ts';

@Controller('ai')
export class CalmChatController {
  constructor(private readonly calmChatService: CalmChatService) {}

  @Post('calm')
  @Access('guest')
  @ResponseSchema(calmReplySchema)
  createCalmReply(
    @Body({ schema: calmRequestSchema }) request: CalmRequest,
    @CurrentCaller() caller: Caller,
  ): Promise<CalmReply> {
    return this.calmChatService.createReply(request, caller);
  }
}
