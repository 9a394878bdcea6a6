import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isClientError } from '@/api/api-error';
import { Notice, ProgressBar, Text } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useIsOnline } from '@/hooks/use-is-online';
import { formatPercent } from '@/utils/format-number';

type PublishStatusProps = { uploadProgress: number | undefined; isUnconfirmed: boolean; error: Error | null };

export function PublishStatus({
  uploadProgress,
  isUnconfirmed,
  error,
}: PublishStatusProps): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();

  if (uploadProgress !== undefined) {
    return (
      <View className="gap-1.5 pt-2">
        <Text variant="caption" color="textSecondary">
          {t('compose.uploading', { percent: formatPercent(uploadProgress) })}
        </Text>
        <ProgressBar progress={uploadProgress} color={COLORS.primary} height={6} />
      </View>
    );
  }
  if (isUnconfirmed && !isClientError(error)) {
    return (
      <Notice
        tone="warning"
        icon="help-circle"
        title={t('compose.unconfirmedTitle')}
        message={t('compose.unconfirmedBody')}
      />
    );
  }
  if (!isOnline) return <Notice tone="warning" icon="cloud-offline" message={t('compose.offlineNotice')} />;
  return (
    error && (
      <Notice
        tone="error"
        icon="alert-circle"
        title={t('compose.failedTitle')}
        message={getErrorMessage(error)}
      />
    )
  );
}
