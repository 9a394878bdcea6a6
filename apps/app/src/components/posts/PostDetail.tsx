import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Post } from '@/api/generated/client';
import { Text } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { formatDateTime } from '@/utils/format-date';
import { AuthorAvatar } from './AuthorAvatar';
import { HiddenNotice } from './HiddenNotice';
import { InlineAction } from './InlineAction';
import { PostActionBar } from './PostActionBar';
import { PostAttachments } from './PostAttachments';
import { PostTagLabel } from './PostTagLabel';
import { PostTranslationCard } from './PostTranslationCard';

type PostDetailProps = { post: Post; isTranslated: boolean; onTranslate: () => void; onReply: () => void };

export function PostDetail({ post, isTranslated, onTranslate, onReply }: PostDetailProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <View className="gap-3 pt-1">
      {post.state === 'hidden' && <HiddenNotice />}
      <View className="flex-row items-center gap-3">
        <AuthorAvatar userId={post.authorId} name={post.authorName} />
        <View className="flex-1">
          <Text variant="label">{post.authorName}</Text>
          <Text variant="caption" color="textTertiary">
            {formatDateTime(post.createdAt, language)}
          </Text>
        </View>
        <PostTagLabel tag={post.tag} />
      </View>
      <Text selectable variant="bodyLarge">
        {post.text}
      </Text>
      {isTranslated ? (
        <PostTranslationCard text={post.text} />
      ) : (
        <View className="-my-3 items-start">
          <InlineAction
            icon="language"
            color="onPrimaryContainer"
            text={t('feed.translate')}
            onPress={onTranslate}
          />
        </View>
      )}
      <PostAttachments post={post} />
      <View className="border-y border-border pt-1.5">
        <PostActionBar post={post} onReply={onReply} />
      </View>
    </View>
  );
}
