import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import type { SessionConflict } from '@/hooks/play-sessions/use-play-sessions';

type ConflictLabelProps = { conflict: SessionConflict };

export function ConflictLabel({ conflict: { cause } }: ConflictLabelProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="shrink flex-row items-center gap-2">
      <Icon name="alert-circle" size={19} color="warning" />
      <View className="shrink">
        <Text variant="labelSmall" color="warning">
          {t(`syncConflicts.${cause}Label`)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t(cause === 'copy' ? 'syncConflicts.notCounted' : 'syncConflicts.counted')}
        </Text>
      </View>
    </View>
  );
}
