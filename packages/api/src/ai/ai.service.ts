import { Inject, Injectable } from '@nestjs/common';
import { LlmClient, type LlmRequest } from '../adapters/llm-client.ts';
import { SERVER_CONFIG, type ServerConfig } from '../config/config.ts';
import type { Caller } from '../rate-limits/caller.ts';
import { RateLimitsService } from '../rate-limits/rate-limits.service.ts';
import { createAiLimits } from './ai-limits.ts';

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
    caller: Caller,
    { canUseReserve = false }: { canUseReserve?: boolean } = {},
  ): Promise<Output> {
    const limits = createAiLimits(this.config, caller, canUseReserve);
    const refundLimits = await this.rateLimitsService.consumeLimits(Object.values(limits));
    let llmRequest: LlmRequest<Output> | undefined;
    try {
      llmRequest = typeof request === 'function' ? await request() : request;
      return await this.llmClient.generateOutput(llmRequest);
    } catch (error) {
      // The caller's counts are always refunded. The address and total daily counts are refunded only when `request`
      // failed to build, because the provider may bill a request that was sent.
      const sharedLimits = llmRequest ? [] : [limits.addressDay, limits.totalDay];
      await refundLimits([limits.callerMinute, limits.callerDay, ...sharedLimits]);
      throw error;
    }
  }
}
