import type { LlmClient, LlmRequest } from '../../src/llm/llm-client.ts';
import { createFakeEstimate } from './estimate.fake.ts';

const FAKES_BY_TASK: Record<string, (request: LlmRequest<unknown>) => unknown> = {
  estimate: createFakeEstimate,
};

export class FakeLlmClient implements LlmClient {
  async generateOutput<Output>(request: LlmRequest<Output>): Promise<Output> {
    return request.outputSchema.parse(await FAKES_BY_TASK[request.task](request));
  }
}
