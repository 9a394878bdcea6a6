import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { COLORS, TONES, type Tone } from '@/constants/theme';

const AVATAR_TONES: Tone[] = ['secondary', 'warning', 'success', 'info', 'primary'];

type AuthorAvatarProps = { userId: string; name: string };

/** The colour is derived from `userId`, so it stays the same when `name` changes. */
export function AuthorAvatar({ userId, name }: AuthorAvatarProps): ReactElement {
  const { container, content } = TONES[AVATAR_TONES[userId.charCodeAt(0) % AVATAR_TONES.length]];
  return (
    <View
      aria-hidden
      className="h-10 w-10 items-center justify-center rounded-full"
      style={{ backgroundColor: COLORS[container] }}
    >
      <Text variant="label" color={content} allowFontScaling={false}>
        {Array.from(name)[0]}
      </Text>
    </View>
  );
}
