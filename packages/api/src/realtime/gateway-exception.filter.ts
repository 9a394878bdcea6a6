import { Catch, type ArgumentsHost, type WsExceptionFilter } from '@nestjs/common';
import { convertToApiError } from '../http/api-exception.filter.ts';
import type { AppSocket } from './app-socket.ts';

/**
 * For `@UseFilters` on a gateway, which global filters do not cover. It acknowledges the failed event with
 * `{ error: ErrorResponse }`, or emits `exception` with the ErrorResponse when the client expects no acknowledgement.
 */
@Catch()
export class GatewayExceptionFilter implements WsExceptionFilter {
  catch(exception: Error, host: ArgumentsHost): void {
    const error = convertToApiError(exception).toResponse();
    const [socket, , acknowledge] = host.getArgs<[AppSocket, unknown, unknown]>();
    if (typeof acknowledge === 'function') acknowledge({ error });
    else socket.emit('exception', error);
  }
}
