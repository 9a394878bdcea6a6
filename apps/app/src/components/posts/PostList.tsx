import type { FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Post } from '@/api/generated/client';
import { EmptyState, IconButton, PagedList } from '@/components/ui';
import { PRIMARY_GLOW_STYLE } from '@/constants/theme';
import { useOpenCompose, type DraftSource } from '@/hooks/posts/use-drafts';
import type { PagedListState } from '@/hooks/use-paged-list';
import { PostRow } from './PostRow';
import { PostSkeleton } from './PostSkeleton';

const COMPOSE_BUTTON_AREA_HEIGHT = 88;

type PostListProps = {
  list: PagedListState<Post>;
  emptyState?: ReactElement;
  /** The initial hall and model of a draft that the Compose button creates. */
  draftSource?: DraftSource;
  ref?: Ref<FlashListRef<Post>>;
};

/** A paged list of posts with a floating Compose button. */
export function PostList({ list, emptyState, draftSource, ref }: PostListProps): ReactElement {
  const { t } = useTranslation();
  const openCompose = useOpenCompose(draftSource);
  return (
    <View className="flex-1">
      <PagedList
        ref={ref}
        list={list}
        renderItem={(post) => <PostRow post={post} />}
        skeleton={<PostSkeleton rowCount={5} />}
        emptyState={
          emptyState ?? (
            <EmptyState icon="chatbubbles" title={t('feed.emptyTitle')} message={t('feed.emptyBody')} />
          )
        }
        bottomPadding={COMPOSE_BUTTON_AREA_HEIGHT}
      />
      <View className="absolute bottom-4 right-4 rounded-full" style={PRIMARY_GLOW_STYLE}>
        <IconButton variant="primary" icon="create" label={t('feed.compose')} onPress={openCompose} />
      </View>
    </View>
  );
}
