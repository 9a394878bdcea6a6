import { createHash } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { LlmRequest } from '../../adapters/llm-client.ts';
import { AiService } from '../../ai/ai.service.ts';
import type { Caller } from '../../rate-limits/caller.ts';
import { ModelsService } from '../models.service.ts';
import { createExplainPrompt } from './explain.prompt.ts';
import { ExplanationsRepository } from './explanations.repository.ts';
import type { Explanation, ExplanationRequest } from './explanations.schemas.ts';

function hashPrompt({ instructions, input }: LlmRequest<Explanation>, llmModelName: string): Buffer {
  return createHash('sha256').update(JSON.stringify({ instructions, input, llmModelName })).digest();
}

@Injectable()
export class ExplanationsService {
  constructor(
    private readonly aiService: AiService,
    private readonly explanationsRepository: ExplanationsRepository,
    private readonly modelsService: ModelsService,
  ) {}

  /** A cached explanation does not count against the AI limits. */
  async explainModel({ modelId, lang }: ExplanationRequest, caller: Caller): Promise<Explanation> {
    const prompt = createExplainPrompt(await this.modelsService.getModel(modelId), lang);
    const key = { modelId, language: lang, promptHash: hashPrompt(prompt, this.aiService.getLlmModelName()) };
    const cachedExplanation = await this.explanationsRepository.findExplanation(key);
    if (cachedExplanation) return cachedExplanation;

    const explanation = await this.aiService.runTask(prompt, caller);
    await this.explanationsRepository.upsertExplanation(key, explanation);
    return explanation;
  }
}
