import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Icon, Text } from '@/components/ui';

export type LabelledValue = { label: string; value: string };

type ValueListCardProps = { rows: LabelledValue[]; accessibilityHint: string; onPress?: () => void };

export function ValueListCard({ rows, accessibilityHint, onPress }: ValueListCardProps): ReactElement {
  return (
    <Card
      accessibilityHint={accessibilityHint}
      onPress={onPress}
      className="flex-row items-center gap-2 px-4 py-0.5"
    >
      <View className="flex-1">
        {rows.map(({ label, value }, index) => (
          <View
            key={index}
            className={clsx(
              'flex-row flex-wrap justify-between gap-x-3 py-2.5',
              index > 0 && 'border-t border-border',
            )}
          >
            <Text variant="bodySmall" color="textSecondary" className="shrink">
              {label}
            </Text>
            <Text variant="labelSmall" className="shrink">
              {value}
            </Text>
          </View>
        ))}
      </View>
      {onPress && <Icon name="chevron-forward" size={16} color="textTertiary" />}
    </Card>
  );
}
