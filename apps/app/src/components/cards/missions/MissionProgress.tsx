import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Mission } from '@/api/generated/client';
import { ProgressBar, Text } from '@/components/ui';
import { COLORS } from '@/constants/theme';

type MissionProgressProps = { mission: Mission };

export function MissionProgress({ mission: { count, target, state } }: MissionProgressProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      aria-label={t('missions.progress', { current: count, target })}
      className="flex-row items-center gap-2"
    >
      <View className="flex-1">
        <ProgressBar
          progress={count / target}
          color={state === 'inProgress' ? COLORS.secondary : COLORS.success}
          height={6}
        />
      </View>
      <Text variant="numberTiny" color="textTertiary">
        {count}/{target}
      </Text>
    </View>
  );
}
