import { Logger } from '@nestjs/common';
import OpenAI from 'openai';
import type { LlmClient, LlmRequest } from '../adapters/llm-client.ts';
import type { LlmConfig } from '../config/config.ts';
import { ApiError } from '../http/api-error.ts';
import { createCompletionRequest } from './create-completion-request.ts';

/** Covers headers and body. It is shorter than the app's 30 s timeout so that the app receives ai_timeout. */
const DEFAULT_TIMEOUT_MS = 27_000;

/**
 * Matches only fences at the start of a line. A JSON string has no raw line feed, so a fence inside one never
 * matches.
 */
const CODE_FENCE = /^```(?:json)?\s*\n(.*?)\n```/ims;

function parseOutput<Output>(request: LlmRequest<Output>, completion: OpenAI.ChatCompletion): Output {
  const { message, finish_reason: finishReason } = completion.choices[0];
  // Despite the SDK's type, a filtered choice can lack its message.
  if (!message || message.refusal || finishReason === 'content_filter') {
    throw new ApiError('ai_refused', `The LLM refused task (${request.task})`);
  }
  if (finishReason !== 'stop') {
    throw new ApiError('ai_unavailable', `The LLM output is incomplete: finish_reason (${finishReason})`);
  }
  const content = message.content?.trim() ?? '';
  return request.outputSchema.parse(JSON.parse(CODE_FENCE.exec(content)?.[1] ?? content));
}

/** A client for the OpenAI-compatible chat-completions endpoint at LLM_BASE_URL. */
export class ChatCompletionsClient implements LlmClient {
  readonly modelName: string;
  readonly providerName: string;
  private readonly logger = new Logger(ChatCompletionsClient.name);
  private readonly openai: OpenAI;

  constructor(
    private readonly config: LlmConfig,
    private readonly timeoutMs = DEFAULT_TIMEOUT_MS,
  ) {
    this.modelName = config.LLM_MODEL;
    this.providerName = config.LLM_PROVIDER_NAME;
    // No retries: the SDK's wait for Retry-After could outlast the deadline, and the app offers its own retry.
    this.openai = new OpenAI({ baseURL: config.LLM_BASE_URL, apiKey: config.LLM_API_KEY, maxRetries: 0 });
  }

  async generateOutput<Output>(request: LlmRequest<Output>): Promise<Output> {
    const signal = AbortSignal.timeout(this.timeoutMs);
    const body = createCompletionRequest(request, this.config);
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
    if (!(cause instanceof OpenAI.APIError) || cause.status === undefined)
      return new ApiError('ai_unavailable', `The LLM request failed (${cause.constructor.name})`);

    const { status, code, param } = cause;
    return new ApiError(
      status === 400 && code === 'content_filter' ? 'ai_refused' : 'ai_unavailable',
      `The LLM request failed: status (${status}), code (${code ?? 'none'}), param (${param ?? 'none'})`,
    );
  }
}
