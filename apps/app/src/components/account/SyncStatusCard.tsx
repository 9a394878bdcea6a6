import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, IconBadge, Text, type IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { useSyncStatus } from '@/hooks/account/use-account';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useIsOnline } from '@/hooks/use-is-online';
import { useLanguage } from '@/hooks/use-language';
import { requestSync } from '@/stores/account/sync-scheduler';
import { formatDateTime } from '@/utils/format-date';

type StatusSummary = { icon: IconName; tone: Tone; title: string; detail?: string };

export function SyncStatusCard(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const { isSyncing, error, pendingCount, syncedAt } = useSyncStatus();

  function summarizeStatus(): StatusSummary {
    const detail = pendingCount > 0 ? t('account.pendingChanges', { count: pendingCount }) : undefined;
    if (!isOnline) return { icon: 'cloud-offline', tone: 'warning', title: t('account.syncOffline'), detail };
    if (error)
      return {
        icon: 'alert-circle',
        tone: 'error',
        title: t('account.syncFailed'),
        detail: getErrorMessage(error),
      };
    if (syncedAt === null) return { icon: 'sync', tone: 'info', title: t('account.syncing') };
    if (detail) return { icon: 'cloud-upload', tone: 'warning', title: t('account.unsyncedTitle'), detail };
    return {
      icon: 'cloud-done',
      tone: 'success',
      title: t('account.synced'),
      detail: formatDateTime(syncedAt, language),
    };
  }

  const { icon, tone, title, detail } = summarizeStatus();
  return (
    <Card>
      <View aria-live="polite" className="flex-row items-center gap-3">
        <IconBadge icon={icon} tone={tone} size={40} />
        <View className="flex-1">
          <Text variant="label">{title}</Text>
          {detail !== undefined && (
            <Text variant="caption" color="textTertiary">
              {detail}
            </Text>
          )}
        </View>
      </View>
      <Text variant="bodySmall" color="textSecondary">
        {t('account.syncBody')}
      </Text>
      <Button
        variant="secondary"
        size="small"
        icon="sync"
        label={t('account.syncNow')}
        onPress={requestSync}
        isDisabled={!isOnline}
        isLoading={isSyncing}
      />
    </Card>
  );
}
