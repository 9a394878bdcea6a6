import type { LlmClient, LlmRequest } from '../../src/adapters/llm-client.ts';
import { createFakeCalmOutput } from './calm.fake.ts';
import { createFakeEstimateOutput } from './estimate.fake.ts';
import { createFakeExplainOutput } from './explain.fake.ts';
import { createFakeHallAnalysisOutput } from './hall-analysis.fake.ts';
import { createFakePhotoOutput } from './photo.fake.ts';
import { createFakeTranslateOutput } from './translate.fake.ts';

const FAKES_BY_TASK: Record<string, (request: LlmRequest<unknown>) => unknown> = {
  estimate: createFakeEstimateOutput,
  calm: createFakeCalmOutput,
  explain: createFakeExplainOutput,
  hall_analysis: createFakeHallAnalysisOutput,
  photo: createFakePhotoOutput,
  translate: createFakeTranslateOutput,
};

export class FakeLlmClient implements LlmClient {
  readonly modelName = 'fake';
  readonly providerName = 'Sample AI';

  async generateOutput<Output>(request: LlmRequest<Output>): Promise<Output> {
    return request.outputSchema.parse(await FAKES_BY_TASK[request.task](request));
  }
}
