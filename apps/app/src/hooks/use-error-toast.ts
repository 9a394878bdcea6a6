import { showToast } from '@/utils/toast';
import { useErrorMessage } from './use-error-message';

/** Returns a function that reports a failed request in a toast. */
export function useErrorToast(): (error: unknown) => void {
  const getErrorMessage = useErrorMessage();
  return (error) => showToast('error', getErrorMessage(error));
}
