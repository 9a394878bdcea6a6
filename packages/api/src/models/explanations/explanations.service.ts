import { createHash } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { LlmRequest } from '../../adapters/llm-client.ts';
import { AiService } from '../../ai/ai.service.ts';
import { ApiError } from '../../http/api-error.ts';
import type { Caller } from '../../rate-limits/caller.ts';
import { ModelsService } from '../models.service.ts';
import { createExplainPrompt } from './explain.prompt.ts';
import { ExplanationsRepository, type ExplanationKey } from './explanations.repository.ts';
import type { Explanation, ExplanationRequest } from './explanations.schemas.ts';

function hashPrompt({ instructions, input }: LlmRequest<Explanation>, llmModelName: string): Buffer {
  return createHash('sha256').update(JSON.stringify({ instructions, input, llmModelName })).digest();
}

@Injectable()
export class ExplanationsService {
  /** Keyed by prompt hash, so that simultaneous requests for one prompt share one LLM call. */
  private readonly pendingExplanations = new Map<string, Promise<Explanation>>();

  constructor(
    private readonly aiService: AiService,
    private readonly explanationsRepository: ExplanationsRepository,
    private readonly modelsService: ModelsService,
  ) {}

  /** A cached or shared explanation does not count against the AI limits. */
  async explainModel({ modelId, lang }: ExplanationRequest, caller: Caller): Promise<Explanation> {
    const prompt = createExplainPrompt(await this.modelsService.getModel(modelId), lang);
    const key = { modelId, language: lang, promptHash: hashPrompt(prompt, this.aiService.getLlmModelName()) };
    const pendingKey = key.promptHash.toString('hex');

    const sharedExplanation = this.pendingExplanations.get(pendingKey);
    if (sharedExplanation) {
      return sharedExplanation.catch((error: unknown) => {
        // A 429 concerns the caller that started the shared request, so retry under this `caller`'s limits.
        if (error instanceof ApiError && error.status === 429)
          return this.explainModel({ modelId, lang }, caller);
        throw error;
      });
    }
    const explanation = this.getOrGenerateExplanation(key, prompt, caller).finally(() =>
      this.pendingExplanations.delete(pendingKey),
    );
    this.pendingExplanations.set(pendingKey, explanation);
    return explanation;
  }

  private async getOrGenerateExplanation(
    key: ExplanationKey,
    prompt: LlmRequest<Explanation>,
    caller: Caller,
  ): Promise<Explanation> {
    const cachedExplanation = await this.explanationsRepository.findExplanation(key);
    if (cachedExplanation) return cachedExplanation;

    const explanation = await this.aiService.runTask(prompt, caller);
    await this.explanationsRepository.upsertExplanation(key, explanation);
    return explanation;
  }
}
