import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui';

const EXAMPLE_FIELDS = [
  { key: 'bigCount', label: 'BB', value: '12', color: 'error' },
  { key: 'regCount', label: 'RB', value: '10', color: 'success' },
  { key: 'currentGames', label: 'スタート', value: '86', color: 'warning' },
  { key: 'totalGames', label: '総回転・累計', value: '3000', color: 'info' },
] as const;

export function DataCounterDiagram(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="mt-1.5 flex-row flex-wrap rounded-control border border-border bg-background p-1.5">
      {EXAMPLE_FIELDS.map(({ key, label, value, color }) => (
        <View key={key} accessible className="w-1/2 p-2">
          <Text variant="labelTiny" color={color}>
            {label}
          </Text>
          <Text variant="numberLarge" color={color}>
            {value}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t(`glossary.${key}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
