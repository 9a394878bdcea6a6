import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { Post } from '@/api/generated/client';
import { Text } from '@/components/ui';
import { AuthorAvatar } from './AuthorAvatar';
import { AuthorLine } from './AuthorLine';
import { HiddenNotice } from './HiddenNotice';
import { PostActionBar } from './PostActionBar';
import { PostAttachments } from './PostAttachments';
import { PostTagLabel } from './PostTagLabel';

const MAX_LINE_COUNT = 8;

type PostRowProps = { post: Post };

/**
 * The row has accessible={false}, so that a screen reader can focus the buttons inside it. A screen reader user opens
 * the post with the reply button.
 */
export function PostRow({ post }: PostRowProps): ReactElement {
  const navigation = useNavigation();
  const openPost = (): void => navigation.navigate('Post', { postId: post.id });
  return (
    <Pressable
      accessible={false}
      testID="post-row"
      onPress={openPost}
      className="flex-row gap-3 border-b border-border pt-3 active:opacity-70"
    >
      <AuthorAvatar userId={post.authorId} name={post.authorName} />
      <View className="flex-1 gap-2">
        <View className="gap-1">
          <AuthorLine content={post} accessory={<PostTagLabel tag={post.tag} />} />
          <Text numberOfLines={MAX_LINE_COUNT}>{post.text}</Text>
        </View>
        {post.state === 'hidden' && <HiddenNotice />}
        <PostAttachments post={post} />
        <PostActionBar post={post} onReply={openPost} />
      </View>
    </Pressable>
  );
}
