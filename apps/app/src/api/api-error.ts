import { AxiosError, isAxiosError } from 'axios';
import type { MessageKey } from '@/i18n/i18n';
import { errors } from '@/i18n/messages';
import type { ErrorResponse } from './generated/client';

/** Returns the API's error body; undefined for a network failure, a proxy's page or a code unknown to this version. */
export function getErrorResponse(error: unknown): ErrorResponse | undefined {
  const body = isAxiosError<ErrorResponse | undefined>(error) ? error.response?.data : undefined;
  return body && body.code in errors ? body : undefined;
}

export function getErrorMessageKey(error: unknown): MessageKey {
  const response = getErrorResponse(error);
  if (response) return `errors.${response.code}`;
  if (!isAxiosError(error) || error.response) return 'errors.internal_error';
  return error.code === AxiosError.ETIMEDOUT ? 'errors.timeout' : 'errors.network';
}
