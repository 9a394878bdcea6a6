import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ContentMenu, type ContentMenuState } from '@/components/posts/ContentMenu';
import { PostSkeleton } from '@/components/posts/PostSkeleton';
import { PostThread } from '@/components/posts/PostThread';
import {
  DiscardInputGuard,
  EmptyState,
  IconButton,
  QueryPlaceholder,
  Screen,
  ScreenHeader,
  ScreenScrollView,
} from '@/components/ui';
import { usePost } from '@/hooks/posts/use-posts';
import { useReplyForm } from '@/hooks/posts/use-reply-form';

/** The screen scrolls to `replyId` and highlights it. */
type PostParams = { postId: string; replyId?: string };

export function PostScreen({ route }: StaticScreenProps<PostParams>): ReactElement {
  const { postId, replyId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const postQuery = usePost(postId);
  const post = postQuery.data;
  // The form is state of the screen, because a 401 resets every query, which unmounts PostThread and would lose the
  // typed reply.
  const replyForm = useReplyForm(postId, (sentId) =>
    navigation.dispatch(CommonActions.setParams({ replyId: sentId })),
  );
  const [menu, setMenu] = useState<ContentMenuState>();
  const [translatedIds, setTranslatedIds] = useState<string[]>([]);
  const openMenu = (content: ContentMenuState['content']): void => setMenu({ content, step: 'menu' });
  const showTranslation = (contentId: string): void => setTranslatedIds([...translatedIds, contentId]);

  function handleRemoval(contentId: string): void {
    if (contentId === postId) navigation.goBack();
  }

  function renderBody(): ReactElement {
    if (post)
      return (
        <PostThread
          post={post}
          replyForm={replyForm}
          highlightedReplyId={replyId}
          translatedIds={translatedIds}
          onTranslate={showTranslation}
          onOpenMenu={openMenu}
        />
      );
    if (post === null) {
      return (
        <EmptyState
          icon="eye-off"
          title={t('feed.missingTitle')}
          message={t('feed.missingBody')}
          action={{ label: t('common.back'), onPress: navigation.goBack }}
        />
      );
    }
    return (
      <QueryPlaceholder queries={[postQuery]}>
        <ScreenScrollView>
          <PostSkeleton rowCount={2} />
        </ScreenScrollView>
      </QueryPlaceholder>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('feed.post')}
        actions={
          post && (
            <IconButton icon="ellipsis-horizontal" label={t('common.menu')} onPress={() => openMenu(post)} />
          )
        }
      />
      {renderBody()}
      <DiscardInputGuard hasInput={post !== null && replyForm.text.trim() !== ''} />
      {menu && (
        <ContentMenu
          state={menu}
          onChange={setMenu}
          onTranslate={showTranslation}
          onRemoved={handleRemoval}
        />
      )}
    </Screen>
  );
}
