import type { z } from 'zod';

export type LlmRequest<Output> = {
  /** A snake_case name, used in logs and as the name of the output schema. */
  task: string;
  /** The system message. It never contains user text. */
  instructions: string;
  /** The task data, including any user text. It is sent as one JSON document, so user text cannot imitate a message. */
  input: object;
  jpegImage?: Buffer;
  outputSchema: z.ZodType<Output>;
};

export abstract class LlmClient {
  abstract readonly modelName: string;
  /** The company that receives the requests, as shown to users. */
  abstract readonly providerName: string;

  /** Rejects with an ApiError whose code is ai_timeout, ai_refused or ai_unavailable. */
  abstract generateOutput<Output>(request: LlmRequest<Output>): Promise<Output>;
}
