import type { ReactElement } from 'react';
import { View } from 'react-native';
import { COLORS, TONES, type Tone } from '@/constants/theme';
import { Icon, type IconName } from './Icon';

type IconBadgeProps = { icon: IconName; tone?: Tone; size?: number };

export function IconBadge({ icon, tone = 'primary', size = 48 }: IconBadgeProps): ReactElement {
  const { accent, container } = TONES[tone];
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.3, backgroundColor: COLORS[container] }}
    >
      <Icon name={icon} size={size / 2} color={accent} />
    </View>
  );
}
