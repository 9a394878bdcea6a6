import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import type { ConflictStatus } from '@/utils/play-sessions/conflict-status';

type ConflictLabelProps = { status: ConflictStatus };

export function ConflictLabel({ status }: ConflictLabelProps): ReactElement {
  const { t } = useTranslation();
  const isCounted = status === 'origin';
  const color = isCounted ? 'info' : 'warning';
  return (
    <View className="shrink flex-row items-center gap-2">
      <Icon name={isCounted ? 'copy-outline' : 'alert-circle'} size={19} color={color} />
      <View className="shrink">
        <Text variant="labelSmall" color={color}>
          {t(`syncConflicts.${status}Label`)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t(isCounted ? 'syncConflicts.counted' : 'syncConflicts.notCounted')}
        </Text>
      </View>
    </View>
  );
}
