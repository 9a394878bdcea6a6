import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/theme';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

type EmptyStateProps = {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
};

export function EmptyState({
  icon,
  tone = 'secondary',
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-8">
      <IconBadge icon={icon} tone={tone} size={64} />
      <Text role="heading" variant="heading" className="mt-3 text-center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text variant="bodySmall" color="textTertiary" className="max-w-[300px] text-center">
          {message}
        </Text>
      )}
      {action && (
        <Button variant="secondary" label={action.label} onPress={action.onPress} className="mt-3 min-w-40" />
      )}
    </View>
  );
}
