import { Logger } from '@nestjs/common';
import OpenAI from 'openai';
import { zodResponseFormat } from 'openai/helpers/zod';
import type { LlmClient, LlmRequest } from '../adapters/llm-client.ts';
import type { LlmConfig } from '../config/config.ts';
import { ApiError } from '../http/api-error.ts';

/** Covers headers and body. It is shorter than the app's 30 s timeout so that the app receives ai_timeout. */
const DEFAULT_TIMEOUT_MS = 27_000;
const MAX_OUTPUT_TOKENS = 4096;

function createMessages({
  instructions,
  input,
  jpegImage,
}: LlmRequest<unknown>): OpenAI.ChatCompletionMessageParam[] {
  const content: OpenAI.ChatCompletionContentPart[] = [{ type: 'text', text: JSON.stringify(input) }];
  if (jpegImage) {
    content.push({
      type: 'image_url',
      image_url: { url: `data:image/jpeg;base64,${jpegImage.toString('base64')}` },
    });
  }
  return [
    { role: 'system', content: instructions },
    { role: 'user', content },
  ];
}

function parseOutput<Output>(request: LlmRequest<Output>, completion: OpenAI.ChatCompletion): Output {
  const { message, finish_reason: finishReason } = completion.choices[0];
  if (message.refusal || finishReason === 'content_filter') {
    throw new ApiError('ai_refused', `The LLM refused task (${request.task})`);
  }
  if (finishReason !== 'stop') {
    throw new ApiError('ai_unavailable', `The LLM output is incomplete: finish_reason (${finishReason})`);
  }
  return request.outputSchema.parse(JSON.parse(message.content ?? ''));
}

/** Speaks the OpenAI-compatible chat-completions protocol to LLM_BASE_URL. */
export class ChatCompletionsClient implements LlmClient {
  readonly modelName: string;
  private readonly logger = new Logger(ChatCompletionsClient.name);
  private readonly openai: OpenAI;

  constructor(
    config: LlmConfig,
    private readonly timeoutMs = DEFAULT_TIMEOUT_MS,
  ) {
    this.modelName = config.LLM_MODEL;
    // No retries: the SDK's wait for Retry-After could outlast the deadline, and the app offers its own retry.
    this.openai = new OpenAI({ baseURL: config.LLM_BASE_URL, apiKey: config.LLM_API_KEY, maxRetries: 0 });
  }

  async generateOutput<Output>(request: LlmRequest<Output>): Promise<Output> {
    const signal = AbortSignal.timeout(this.timeoutMs);
    const body = {
      model: this.modelName,
      messages: createMessages(request),
      response_format: zodResponseFormat(request.outputSchema, request.task),
      max_completion_tokens: MAX_OUTPUT_TOKENS,
    };
    try {
      return parseOutput(request, await this.openai.chat.completions.create(body, { signal }));
    } catch (cause) {
      const error = this.convertError(cause as Error, signal);
      this.logger.warn(`Task (${request.task}) failed: ${error.message}`);
      throw error;
    }
  }

  /** Omits the message of `cause`, which may quote user text. */
  private convertError(cause: Error, signal: AbortSignal): ApiError {
    if (cause instanceof ApiError) return cause;
    if (signal.aborted) return new ApiError('ai_timeout', `The LLM exceeded timeoutMs (${this.timeoutMs})`);
    const status = cause instanceof OpenAI.APIError ? cause.status : undefined;
    return new ApiError('ai_unavailable', `The LLM request failed (${status ?? cause.constructor.name})`);
  }
}
