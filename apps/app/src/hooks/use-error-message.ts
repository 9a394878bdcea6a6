import { useTranslation } from 'react-i18next';
import { getErrorMessageKey } from '@/api/api-error';

/** Returns a function that describes a failed request in the user's language. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => t(getErrorMessageKey(error));
}
