import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { PRIMARY_GLOW_STYLE } from '@/constants/theme';

type NewPostsPillProps = { onPress: () => void };

/** Positioned absolutely at the top of its parent, so the list does not move when it appears. */
export function NewPostsPill({ onPress }: NewPostsPillProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-live="polite"
      onPress={() => onPress()}
      className="absolute top-2 min-h-11 flex-row items-center gap-1.5 self-center rounded-full bg-primary px-4 active:opacity-70"
      style={PRIMARY_GLOW_STYLE}
    >
      <Icon name="arrow-up" size={16} color="onPrimary" />
      <Text variant="labelSmall" color="onPrimary">
        {t('feed.newPosts')}
      </Text>
    </Pressable>
  );
}
