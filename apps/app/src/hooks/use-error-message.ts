import { useTranslation } from 'react-i18next';
import { getErrorMessageKey } from '@/api/api-error';
import { showToast } from '@/utils/toast';

/** Returns a function that describes a failed request in the user's language. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => t(getErrorMessageKey(error));
}

/** Returns a function that reports a failed request in a toast. */
export function useErrorToast(): (error: unknown) => void {
  const getErrorMessage = useErrorMessage();
  return (error) => showToast('error', getErrorMessage(error));
}
