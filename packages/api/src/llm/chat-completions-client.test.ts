import { Logger } from '@nestjs/common';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { z } from 'zod';
import { startLlmServer } from '../../test/support/llm-server.ts';
import { ChatCompletionsClient } from './chat-completions-client.ts';

let llm;

beforeEach(async () => {
  Logger.overrideLogger(false);
  llm = await startLlmServer();
});

afterEach(() => llm.close());

const BOUNDED_SCHEMA = z.object({ items: z.array(z.string().min(1).max(5)).min(1).max(2) });

function generateOutput({ timeoutMs, outputSchema = z.object({ text: z.string() }), config } = {}) {
  const request = {
    task: 'greeting',
    instructions: 'Greet.',
    input: {},
    outputSchema,
  };
  return new ChatCompletionsClient({ ...llm.config, ...config }, timeoutMs).generateOutput(request);
}

it('returns the validated output', async () => {
  llm.setOutput({ text: 'Hello', extra: 1 });
  expect(await generateOutput()).toEqual({ text: 'Hello' });
});

it('sends a chat-completions request with the configured model and key', async () => {
  llm.setOutput({ text: 'Hello' });
  await generateOutput();
  expect(llm.requests).toMatchObject([
    {
      path: '/v1/chat/completions',
      headers: { authorization: 'Bearer test-key' },
      body: {
        model: 'test-model',
        response_format: { type: 'json_schema', json_schema: { name: 'greeting' } },
      },
    },
  ]);
});

it('rejects with ai_timeout when no response arrives', async () => {
  llm.setHandler(() => {});
  await expect(generateOutput({ timeoutMs: 200 })).rejects.toMatchObject({ code: 'ai_timeout' });
});

it('rejects with ai_timeout when the body stalls after the headers', async () => {
  llm.setHandler((response) =>
    response.writeHead(200, { 'Content-Type': 'application/json' }).write('{"choices":'),
  );
  await expect(generateOutput({ timeoutMs: 500 })).rejects.toMatchObject({ code: 'ai_timeout' });
});

it.each([429, 500, 503])('rejects with ai_unavailable on HTTP %i', async (status) => {
  llm.setStatus(status);
  await expect(generateOutput()).rejects.toMatchObject({ code: 'ai_unavailable' });
});

it.each([
  ['ai_refused', 'a refusal', { content: null, refusal: 'No.' }, 'stop'],
  ['ai_refused', 'filtered content', { content: null }, 'content_filter'],
  ['ai_unavailable', 'truncated output', { content: '{"text":"Hel' }, 'length'],
  ['ai_unavailable', 'invalid JSON', { content: 'Hello' }, 'stop'],
  ['ai_unavailable', 'output outside the schema', { content: '{"text":1}' }, 'stop'],
])('rejects with %s on %s', async (code, _, message, finishReason) => {
  llm.setChoice(message, finishReason);
  await expect(generateOutput()).rejects.toMatchObject({ code });
});

it('sends response_format without length bounds', async () => {
  llm.setOutput({ items: ['a'] });
  await generateOutput({ outputSchema: BOUNDED_SCHEMA });
  expect(llm.requests[0].body.response_format.json_schema.schema.properties).toEqual({
    items: { type: 'array', items: { type: 'string' } },
  });
});

it('puts the schema with its bounds in the instructions', async () => {
  llm.setOutput({ items: ['a'] });
  await generateOutput({ outputSchema: BOUNDED_SCHEMA });
  const schema = JSON.parse(llm.getLastPrompt().instructions.split('Response schema: ')[1]);
  expect(schema.properties.items).toMatchObject({ minItems: 1, maxItems: 2, items: { maxLength: 5 } });
});

it('rejects output that exceeds a length bound', async () => {
  llm.setOutput({ items: ['a', 'b', 'c'] });
  await expect(generateOutput({ outputSchema: BOUNDED_SCHEMA })).rejects.toMatchObject({
    code: 'ai_unavailable',
  });
});

it.each([
  '```json\n{"text":"Hello"}\n```',
  '```\r\n{\r\n  "text": "Hello"\r\n}\r\n```\r\n',
  'Here it is:\n```JSON\n{"text":"Hello"}\n```\nAnything else?',
])('accepts the fenced answer %j', async (content) => {
  llm.setChoice({ content });
  expect(await generateOutput()).toEqual({ text: 'Hello' });
});

it('keeps a fence inside a string of the answer', async () => {
  const output = { text: '```json\n{"text":"inner"}\n```' };
  llm.setOutput(output);
  expect(await generateOutput()).toEqual(output);
});

it.each([
  ['a filtered prompt', 400, { error: { code: 'content_filter', param: 'prompt' } }],
  ['a choice without a message', 200, { choices: [{ index: 0, finish_reason: 'stop' }] }],
])('rejects with ai_refused on %s', async (_, status, body) => {
  llm.setJsonResponse(status, body);
  await expect(generateOutput()).rejects.toMatchObject({ code: 'ai_refused' });
});

it("logs the provider's error code and parameter without its message", async () => {
  const warn = vi.spyOn(Logger.prototype, 'warn');
  llm.setJsonResponse(400, {
    error: { code: 'unsupported_parameter', param: 'reasoning_effort', message: 'User text' },
  });
  await generateOutput().catch(() => {});
  expect(warn).toHaveBeenCalledExactlyOnceWith(
    'Task (greeting) failed: The LLM request failed: status (400), code (unsupported_parameter), param (reasoning_effort)',
  );
});

it('sends the configured token cap and reasoning effort', async () => {
  llm.setOutput({ text: 'Hello' });
  await generateOutput({ config: { LLM_MAX_OUTPUT_TOKENS: 900, LLM_REASONING_EFFORT: 'low' } });
  expect(llm.requests[0].body).toMatchObject({ max_completion_tokens: 900, reasoning_effort: 'low' });
});

it('sends no reasoning effort by default', async () => {
  llm.setOutput({ text: 'Hello' });
  await generateOutput();
  expect(llm.requests[0].body).not.toHaveProperty('reasoning_effort');
});
