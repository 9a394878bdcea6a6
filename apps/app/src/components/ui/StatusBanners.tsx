import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useIsOnline } from '@/hooks/use-is-online';
import { useStorageStatus } from '@/hooks/use-storage-status';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** Conditions that concern every screen: no connection, a failed write, unreadable records. */
export function StatusBanners(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { hasFailedWrites, unreadableRecordCount, retryFailedWrites, dismissUnreadableRecords } =
    useStorageStatus();
  return (
    <View aria-live="polite">
      {!isOnline && (
        <View className="flex-row items-center justify-center gap-1.5 bg-warningContainer py-1">
          <Icon name="cloud-offline" size={15} color="warning" />
          <Text variant="labelSmall" color="warning">
            {t('common.offline')}
          </Text>
        </View>
      )}
      {hasFailedWrites && (
        <Pressable
          role="button"
          onPress={retryFailedWrites}
          className="bg-errorContainer px-4 py-2 active:opacity-70"
        >
          <Text variant="labelSmall" color="error">
            {t('common.writeFailedTitle')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('common.writeFailedBody')}
          </Text>
        </Pressable>
      )}
      {unreadableRecordCount > 0 && (
        <View className="flex-row items-center bg-warningContainer pl-4 pr-1">
          <Text variant="caption" color="warning" className="flex-1">
            {t('common.unreadableRecords', { count: unreadableRecordCount })}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={dismissUnreadableRecords} />
        </View>
      )}
    </View>
  );
}
