import type { ReactElement } from 'react';
import { View } from 'react-native';
import { COLORS, TONES, type Tone } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type TagProps = { label: string; tone?: Tone; icon?: IconName };

export function Tag({ label, tone = 'neutral', icon }: TagProps): ReactElement {
  const { container, content } = TONES[tone];
  return (
    <View
      className="max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-[3px]"
      style={{ backgroundColor: COLORS[container] }}
    >
      {icon && <Icon name={icon} size={13} color={content} />}
      <Text variant="labelTiny" color={content} className="shrink">
        {label}
      </Text>
    </View>
  );
}
