import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useIsOnline } from '@/hooks/use-is-online';
import { EmptyState } from './EmptyState';

type ErrorStateProps = { error: unknown; onRetry: () => void };

/** For a query without data: it failed, or it is paused because the phone is offline. */
export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  return (
    <EmptyState
      icon={isOnline ? 'alert-circle-outline' : 'cloud-offline-outline'}
      tone={isOnline ? 'error' : 'warning'}
      title={t('common.loadFailed')}
      message={isOnline ? getErrorMessage(error) : t('errors.network')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
