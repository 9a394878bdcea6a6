import { Catch, HttpException, Logger, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { DatabaseUnavailableError, isForeignKeyViolation } from '../database/database-errors.ts';
import { ApiError } from './api-error.ts';
import type { ErrorCode } from './error-codes.ts';

const logger = new Logger('ApiExceptionFilter');

const CODES_BY_CLIENT_STATUS: Record<number, ErrorCode> = {
  404: 'not_found',
  413: 'payload_too_large',
  429: 'rate_limited',
};

/** Nest's exceptions expose getStatus(); Fastify's expose statusCode. */
function getFrameworkStatus(exception: Error): number {
  if (exception instanceof HttpException) return exception.getStatus();
  return 'statusCode' in exception ? Number(exception.statusCode) : 500;
}

/** Logs an unexpected exception as a failure of `source`, and hides its message from the client. */
export function convertToApiError(exception: Error, source = 'A socket event'): ApiError {
  if (exception instanceof ApiError) return exception;
  if (exception instanceof DatabaseUnavailableError) {
    logger.warn(`${source} failed: PostgreSQL is unavailable: ${exception.message}`);
    return new ApiError('service_unavailable', 'PostgreSQL is unavailable');
  }
  // A concurrent request deleted the record, such as the caller's account, after this one had checked it.
  if (isForeignKeyViolation(exception))
    return new ApiError('not_found', 'A referenced record no longer exists');
  const status = getFrameworkStatus(exception);
  if (status < 500)
    return new ApiError(CODES_BY_CLIENT_STATUS[status] ?? 'validation_failed', exception.message);
  logger.error(`${source} failed: ${exception.stack}`);
  return new ApiError('internal_error', 'Unexpected server error');
}

@Catch()
export class ApiExceptionFilter implements ExceptionFilter {
  catch(exception: Error, host: ArgumentsHost): void {
    const reply = host.switchToHttp().getResponse<FastifyReply>();
    const error = convertToApiError(exception, `Request (${reply.request.id})`);
    void reply.status(error.status).send(error.toResponse());
  }
}
