import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Post } from '@/api/generated/client';
import { usePostActions } from '@/hooks/posts/use-post-actions';
import { formatNumber } from '@/utils/format-number';
import { InlineAction } from './InlineAction';

const ICON_SIZE = 20;

type PostActionBarProps = { post: Post; onReply: () => void };

export function PostActionBar({ post, onReply }: PostActionBarProps): ReactElement {
  const { t } = useTranslation();
  const { toggleLike, sharePost } = usePostActions(post);
  const { isLiked, likeCount, replyCount } = post;
  return (
    <View className="-mt-1.5 flex-row items-center">
      <View className="min-w-20">
        <InlineAction
          icon={isLiked ? 'heart' : 'heart-outline'}
          iconSize={ICON_SIZE}
          color={isLiked ? 'primary' : 'textTertiary'}
          text={formatNumber(likeCount)}
          aria-label={t('feed.like', { likeCount })}
          aria-selected={isLiked}
          onPress={toggleLike}
        />
      </View>
      <View className="flex-1 items-start">
        <InlineAction
          icon="chatbubble-outline"
          iconSize={ICON_SIZE}
          color="textTertiary"
          text={formatNumber(replyCount)}
          aria-label={t('feed.replies', { replyCount })}
          onPress={onReply}
        />
      </View>
      {post.state !== 'hidden' && (
        <InlineAction
          icon="share-outline"
          iconSize={ICON_SIZE}
          color="textTertiary"
          aria-label={t('common.share')}
          onPress={sharePost}
        />
      )}
    </View>
  );
}
