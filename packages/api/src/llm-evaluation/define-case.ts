import type { LlmClient, LlmRequest } from '../adapters/llm-client.ts';

type CaseResult = { name: string; isPassed: boolean; answer: string };

export type EvaluationCase = (llmClient: LlmClient) => Promise<CaseResult>;

/** A failed request fails its case, with the error's message as the answer. */
export function defineCase<Output>(
  name: string,
  request: LlmRequest<Output>,
  isExpected: (output: Output) => boolean,
): EvaluationCase {
  return (llmClient) =>
    llmClient.generateOutput(request).then(
      (output) => ({ name, isPassed: isExpected(output), answer: JSON.stringify(output) }),
      (error: Error) => ({ name, isPassed: false, answer: error.message }),
    );
}
