import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import type { ReactElement } from 'react';
import { COLORS, type ColorName } from '@/constants/theme';

export type IconName = IoniconsIconName;

type IconProps = { name: IconName; size?: number; color?: ColorName };

export function Icon({ name, size = 20, color = 'textSecondary' }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={COLORS[color]} aria-hidden />;
}
