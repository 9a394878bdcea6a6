import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { Icon, Text, type IconName } from '@/components/ui';
import type { ColorName } from '@/constants/theme';

type InlineActionProps = Pick<PressableProps, 'aria-label' | 'aria-selected'> & {
  icon: IconName;
  iconSize?: number;
  text?: string;
  color: ColorName;
  onPress: () => void;
};

/** A small icon and label inside a full-size touch target. */
export function InlineAction({
  icon,
  iconSize = 15,
  text,
  color,
  onPress,
  ...props
}: InlineActionProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="min-h-11 min-w-11 max-w-full flex-row items-center gap-1.5 active:opacity-60"
      style={{ justifyContent: text === undefined ? 'flex-end' : 'flex-start' }}
      {...props}
    >
      <Icon name={icon} size={iconSize} color={color} />
      {text !== undefined && (
        <Text variant="bodySmall" color={color} numberOfLines={1} className="shrink">
          {text}
        </Text>
      )}
    </Pressable>
  );
}
