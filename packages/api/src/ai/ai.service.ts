import { Inject, Injectable } from '@nestjs/common';
import { LlmClient, type LlmRequest } from '../adapters/llm-client.ts';
import { SERVER_CONFIG, type ServerConfig } from '../config/config.ts';
import { RateLimitsService } from '../rate-limits/rate-limits.service.ts';

/** The only path to the LLM, so that the same limits apply to every task and transport. */
@Injectable()
export class AiService {
  constructor(
    @Inject(SERVER_CONFIG) private readonly config: ServerConfig,
    private readonly llmClient: LlmClient,
    private readonly rateLimitsService: RateLimitsService,
  ) {}

  getLlmModelName(): string {
    return this.llmClient.modelName;
  }

  /** Pass a function when `request` is costly to build: it is called only once the limits allow the task. */
  async runTask<Output>(
    request: LlmRequest<Output> | (() => Promise<LlmRequest<Output>>),
    clientAddress: string,
  ): Promise<Output> {
    await this.consumeLimits(clientAddress);
    return this.llmClient.generateOutput(typeof request === 'function' ? await request() : request);
  }

  private async consumeLimits(clientAddress: string): Promise<void> {
    const { AI_ADDRESS_MINUTE_LIMIT, AI_ADDRESS_DAILY_LIMIT, AI_DAILY_LIMIT } = this.config;
    await this.rateLimitsService.consumeAddressLimit(
      {
        scope: 'ai_address_minute',
        limit: AI_ADDRESS_MINUTE_LIMIT,
        period: 'minute',
        errorCode: 'rate_limited',
      },
      clientAddress,
    );
    await this.rateLimitsService.consumeAddressLimit(
      {
        scope: 'ai_address_day',
        limit: AI_ADDRESS_DAILY_LIMIT,
        period: 'day',
        errorCode: 'ai_daily_limit_reached',
      },
      clientAddress,
    );
    await this.rateLimitsService.consumeLimit(
      { scope: 'ai_total_day', limit: AI_DAILY_LIMIT, period: 'day', errorCode: 'ai_daily_limit_reached' },
      'all',
    );
  }
}
