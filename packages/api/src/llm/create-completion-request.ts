import type OpenAI from 'openai';
import { zodResponseFormat } from 'openai/helpers/zod';
import type { LlmRequest } from '../adapters/llm-client.ts';
import type { LlmConfig } from '../config/config.ts';

const LENGTH_KEYWORDS = ['minItems', 'maxItems', 'minLength', 'maxLength'];

/** Some endpoints answer 400 to a response_format with LENGTH_KEYWORDS. */
function removeLengthBounds(format: OpenAI.ResponseFormatJSONSchema): OpenAI.ResponseFormatJSONSchema {
  return JSON.parse(
    JSON.stringify(format, (key, value) => (LENGTH_KEYWORDS.includes(key) ? undefined : value)),
  );
}

function createUserContent({ input, jpegImage }: LlmRequest<unknown>): OpenAI.ChatCompletionContentPart[] {
  const content: OpenAI.ChatCompletionContentPart[] = [{ type: 'text', text: JSON.stringify(input) }];
  if (jpegImage) {
    content.push({
      type: 'image_url',
      image_url: { url: `data:image/jpeg;base64,${jpegImage.toString('base64')}` },
    });
  }
  return content;
}

export function createCompletionRequest(
  request: LlmRequest<unknown>,
  config: LlmConfig,
): OpenAI.ChatCompletionCreateParamsNonStreaming {
  const format = zodResponseFormat(request.outputSchema, request.task);
  // Some endpoints ignore response_format, so the instructions hold the complete schema too.
  const instructions = `${request.instructions}\nResponse schema: ${JSON.stringify(format.json_schema.schema)}`;
  return {
    model: config.LLM_MODEL,
    messages: [
      { role: 'system', content: instructions },
      { role: 'user', content: createUserContent(request) },
    ],
    response_format: removeLengthBounds(format),
    max_completion_tokens: config.LLM_MAX_OUTPUT_TOKENS,
    reasoning_effort: config.LLM_REASONING_EFFORT,
  };
}
