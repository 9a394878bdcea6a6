import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Post } from '@/api/generated/client';
import { Text } from '@/components/ui';
import { useRelativeTime } from '@/hooks/posts/use-relative-time';

type AuthorLineProps = { content: Pick<Post, 'authorName' | 'createdAt'>; accessory?: ReactNode };

export function AuthorLine({ content, accessory }: AuthorLineProps): ReactElement {
  const relativeTime = useRelativeTime(content.createdAt);
  return (
    <View className="flex-row items-center gap-2">
      <Text variant="label" numberOfLines={1} className="shrink">
        {content.authorName}
      </Text>
      <Text variant="caption" color="textTertiary" className="shrink-0 grow">
        {relativeTime}
      </Text>
      {accessory}
    </View>
  );
}
