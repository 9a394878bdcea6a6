import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

/** Starts a loopback chat-completions mock. `requests` holds the bodies that it received. */
export async function startLlmServer() {
  let handleRequest;
  const server = createServer(async (request, response) => {
    // A client's timeout can end the request before its body has arrived.
    const body = await json(request).catch(() => undefined);
    llmServer.requests.push({ path: request.url, headers: request.headers, body });
    handleRequest(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const llmServer = {
    config: {
      LLM_BASE_URL: `http://127.0.0.1:${server.address().port}/v1`,
      LLM_MODEL: 'test-model',
      LLM_API_KEY: 'test-key',
      LLM_PROVIDER_NAME: 'Test AI',
      LLM_MAX_OUTPUT_TOKENS: 4096,
    },
    requests: [],
    setHandler(handler) {
      handleRequest = handler;
    },
    /** Answers a request that an earlier handler left open. */
    sendResponse: (response) => handleRequest(response),
    setChoice(message, finishReason = 'stop') {
      const choices = [{ index: 0, finish_reason: finishReason, message: { role: 'assistant', ...message } }];
      handleRequest = (response) =>
        response.setHeader('Content-Type', 'application/json').end(JSON.stringify({ choices }));
    },
    setOutput(output) {
      llmServer.setChoice({ content: JSON.stringify(output) });
    },
    setStatus(status) {
      handleRequest = (response) => response.writeHead(status).end();
    },
    setJsonResponse(status, body) {
      handleRequest = (response) =>
        response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
    },
    getLastPrompt() {
      const [system, user] = llmServer.requests.at(-1).body.messages;
      return {
        instructions: system.content,
        input: JSON.parse(user.content[0].text),
        imageUrl: user.content[1]?.image_url.url,
      };
    },
    reset() {
      llmServer.requests = [];
      llmServer.setStatus(500);
    },
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
  llmServer.reset();
  return llmServer;
}
