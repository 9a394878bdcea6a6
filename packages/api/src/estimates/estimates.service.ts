import { Injectable } from '@nestjs/common';
import {
  applySettingWeights,
  estimateSettings,
  getEstimateVerdict,
  getExpectedPayoutRate,
  SnapshotValidationError,
  type PlaySessionSnapshot,
  type SettingEstimate,
  type SlotModel,
} from '@rokuscope/shared';
import { AiService } from '../ai/ai.service.ts';
import { ApiError } from '../http/api-error.ts';
import { ModelsService } from '../models/models.service.ts';
import type { Caller } from '../rate-limits/caller.ts';
import { createEstimatePrompt } from './estimate.prompt.ts';
import type { EstimateRequest, EstimateResponse } from './estimates.schemas.ts';

const MIN_ADJUSTMENT = 1e-9;

function computeEstimate(model: SlotModel, snapshot: PlaySessionSnapshot): SettingEstimate {
  try {
    return estimateSettings(model, snapshot);
  } catch (error) {
    if (!(error instanceof SnapshotValidationError)) throw error;
    throw new ApiError('validation_failed', error.message, { field: `snapshot.${error.field}` });
  }
}

@Injectable()
export class EstimatesService {
  constructor(
    private readonly aiService: AiService,
    private readonly modelsService: ModelsService,
  ) {}

  async refineEstimate(request: EstimateRequest, caller: Caller): Promise<EstimateResponse> {
    const model = await this.modelsService.getSlotModel(request.modelId);
    const estimate = computeEstimate(model, request.snapshot);
    const prompt = createEstimatePrompt(model, estimate, request);
    const { reasons, weights } = await this.aiService.runTask(prompt, caller);
    const probs = request.notes ? applySettingWeights(estimate.probs, weights) : estimate.probs;

    return {
      probs,
      verdict: getEstimateVerdict(probs, request.snapshot.games, estimate.evidence),
      expectedPayoutRate: getExpectedPayoutRate(model, probs),
      evidenceStrength: estimate.evidenceStrength,
      reasons,
      isAdjusted: probs.some(
        (probability, index) => Math.abs(probability - estimate.probs[index]) > MIN_ADJUSTMENT,
      ),
    };
  }
}
