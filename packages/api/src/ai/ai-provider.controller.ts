import { Controller, Get } from '@nestjs/common';
import { z } from 'zod';
import { Access } from '../access/access.decorator.ts';
import { LlmClient } from '../adapters/llm-client.ts';
import { ResponseSchema } from '../http/response-schema.decorator.ts';

const aiProviderSchema = z.object({ name: z.string() }).meta({ id: 'AiProvider' });

@Controller('ai-provider')
export class AiProviderController {
  constructor(private readonly llmClient: LlmClient) {}

  /** The app names the provider when it asks for consent. */
  @Get()
  @Access('guest')
  @ResponseSchema(aiProviderSchema)
  getAiProvider(): z.infer<typeof aiProviderSchema> {
    return { name: this.llmClient.providerName };
  }
}
