import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberGate } from '@/components/posts/MemberGate';
import { PostList } from '@/components/posts/PostList';
import { DraftsChip } from '@/components/posts/compose/DraftsChip';
import { Screen, ScreenHeader } from '@/components/ui';
import { useOwnPosts } from '@/hooks/posts/use-posts';

function OwnPostList(): ReactElement {
  const posts = useOwnPosts();
  return <PostList list={posts} />;
}

export function MyPostsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('feed.myPosts')} actions={<DraftsChip />} />
      <MemberGate>
        <OwnPostList />
      </MemberGate>
    </Screen>
  );
}
