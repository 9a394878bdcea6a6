import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { getErrorMessageKey, getErrorResponse } from '@/api/api-error';
import { showToast } from '@/utils/toast';

/** Rounds up, so that a retry after the stated time succeeds. */
function appendRetryDelay(t: TFunction, message: string, seconds: number): string {
  if (seconds <= 60) return t('retryDelay.seconds', { message, seconds });
  if (seconds <= 3600) return t('retryDelay.minutes', { message, minutes: Math.ceil(seconds / 60) });
  return t('retryDelay.hours', { message, hours: Math.ceil(seconds / 3600) });
}

/** Returns a function that describes a failed request in the user's language. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => {
    const { word, retryAfterSeconds } = getErrorResponse(error)?.details ?? {};
    const message = t(getErrorMessageKey(error), { word });
    return typeof retryAfterSeconds === 'number' ? appendRetryDelay(t, message, retryAfterSeconds) : message;
  };
}

/** Returns a function that reports a failed request in a toast. */
export function useErrorToast(): (error: unknown) => void {
  const getErrorMessage = useErrorMessage();
  return (error) => showToast('error', getErrorMessage(error));
}
