import { randomUUID } from 'node:crypto';
import { LogController, type FastifyReply, type FastifyRequest, type onRequestHookHandler } from 'fastify';

/** Logs one line per request. It names the route's pattern, since a URL holds ids, search text and coordinates. */
class RequestLogController extends LogController {
  override requestCompleted(_error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    request.log.info({
      method: request.method,
      route: request.routeOptions.url ?? null,
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    });
  }
}

export const REQUEST_LOG_OPTIONS = {
  genReqId: (): string => randomUUID(),
  // Fastify's own lines include the URL and the client's address.
  logController: new RequestLogController({ disableRequestLogging: true, requestIdLogLabel: 'requestId' }),
};

export const sendRequestId: onRequestHookHandler = (request, reply, done) => {
  reply.header('X-Request-Id', request.id);
  done();
};
