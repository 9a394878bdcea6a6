import { AxiosError, isAxiosError } from 'axios';
import type { MessageKey } from '@/i18n/i18n';
import { errors } from '@/i18n/messages';
import type { ErrorResponse } from './generated/client';

/** The server acknowledged a socket message with an error. */
export class SocketRequestError extends Error {
  constructor(readonly body: ErrorResponse) {
    super(body.message);
  }
}

/** An AI request was not sent, because the user has not consented. */
export class AiConsentError extends Error {
  constructor() {
    super('The request needs AI consent');
  }
}

function getErrorBody(error: unknown): ErrorResponse | undefined {
  if (error instanceof SocketRequestError) return error.body;
  return isAxiosError<ErrorResponse | undefined>(error) ? error.response?.data : undefined;
}

/**
 * Returns the API's error body. Returns undefined for a network failure, a body that is not from the API (such as a
 * proxy's error page), or a `code` that this app version does not know.
 */
export function getErrorResponse(error: unknown): ErrorResponse | undefined {
  const body = getErrorBody(error);
  return body && body.code in errors ? body : undefined;
}

export function getErrorMessageKey(error: unknown): MessageKey {
  if (error instanceof AiConsentError) return 'aiConsent.notSent';
  const response = getErrorResponse(error);
  if (response) return `errors.${response.code}`;
  if (!isAxiosError(error) || error.response) return 'errors.internal_error';
  return error.code === AxiosError.ETIMEDOUT ? 'errors.timeout' : 'errors.network';
}

/**
 * Returns true for a 4xx response, which means that nothing was written. After a 5xx response or a network failure,
 * the write may have taken effect.
 */
export function isClientError(error: unknown): boolean {
  return isAxiosError(error) && error.response !== undefined && error.response.status < 500;
}
