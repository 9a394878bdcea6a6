import { Logger } from '@nestjs/common';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { z } from 'zod';
import { startLlmServer } from '../../test/support/llm-server.ts';
import { ChatCompletionsClient } from './chat-completions-client.ts';

let llm;

beforeEach(async () => {
  Logger.overrideLogger(false);
  llm = await startLlmServer();
});

afterEach(() => llm.close());

function generateOutput(timeoutMs) {
  const request = {
    task: 'greeting',
    instructions: 'Greet.',
    input: {},
    outputSchema: z.object({ text: z.string() }),
  };
  return new ChatCompletionsClient(llm.config, timeoutMs).generateOutput(request);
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
  await expect(generateOutput(200)).rejects.toMatchObject({ code: 'ai_timeout' });
});

it('rejects with ai_timeout when the body stalls after the headers', async () => {
  llm.setHandler((response) =>
    response.writeHead(200, { 'Content-Type': 'application/json' }).write('{"choices":'),
  );
  await expect(generateOutput(500)).rejects.toMatchObject({ code: 'ai_timeout' });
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
