import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { COLORS, getTranslucentColor, TONES, type Tone } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type NoticeProps = { tone?: Tone; icon?: IconName; title?: string; message: string; children?: ReactNode };

export function Notice({
  tone = 'info',
  icon = 'information-circle',
  title,
  message,
  children,
}: NoticeProps): ReactElement {
  const { accent, container, content } = TONES[tone];
  return (
    <View
      className="gap-3 rounded-card border p-3"
      style={{ backgroundColor: COLORS[container], borderColor: getTranslucentColor(accent, 0.3) }}
    >
      <View className="flex-row gap-2">
        <Icon name={icon} size={19} color={content} />
        <View className="flex-1 gap-0.5">
          {Boolean(title) && (
            <Text variant="label" color={content}>
              {title}
            </Text>
          )}
          <Text variant="bodySmall" color="textSecondary">
            {message}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}
