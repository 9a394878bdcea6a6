import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import type { Post, Reply } from '@/api/generated/client';
import { Button, PagedList, ScreenFooter, Text } from '@/components/ui';
import { useAccount, useRequireMember } from '@/hooks/account/use-account';
import { useReplies } from '@/hooks/posts/use-posts';
import type { ReplyForm } from '@/hooks/posts/use-reply-form';
import { showToast } from '@/utils/toast';
import { PostDetail } from './PostDetail';
import { PostSkeleton } from './PostSkeleton';
import { ReplyComposer } from './ReplyComposer';
import { ReplyRow } from './ReplyRow';

type PostThreadProps = {
  post: Post;
  replyForm: ReplyForm;
  translatedIds: string[];
  onTranslate: (contentId: string) => void;
  onOpenMenu: (reply: Reply) => void;
};

/** A post, its replies and the reply field. */
export function PostThread({
  post,
  replyForm,
  translatedIds,
  onTranslate,
  onOpenMenu,
}: PostThreadProps): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const requireMember = useRequireMember();
  const replies = useReplies(post.id);
  const listRef = useRef<FlashListRef<Reply>>(null);
  const inputRef = useRef<TextInput>(null);

  function startReply(): void {
    requireMember(() => inputRef.current?.focus());
  }

  function confirmReply(): void {
    showToast('success', t('feed.replySent'));
    listRef.current?.scrollToEnd();
  }

  function sendReply(): void {
    requireMember(() => replyForm.sendReply(confirmReply));
  }

  return (
    <>
      <PagedList
        ref={listRef}
        list={replies}
        header={
          <PostDetail
            post={post}
            isTranslated={translatedIds.includes(post.id)}
            onTranslate={() => onTranslate(post.id)}
            onReply={startReply}
          />
        }
        renderItem={(reply) => (
          <ReplyRow
            reply={reply}
            isTranslated={translatedIds.includes(reply.id)}
            onOpenMenu={() => onOpenMenu(reply)}
          />
        )}
        skeleton={<PostSkeleton rowCount={1} />}
        emptyState={
          <Text variant="bodySmall" color="textTertiary" className="py-8 text-center">
            {t('feed.noReplies')}
          </Text>
        }
      />
      {user || replyForm.text !== '' ? (
        <ReplyComposer form={replyForm} onSend={sendReply} inputRef={inputRef} />
      ) : (
        <ScreenFooter>
          <Button
            variant="secondary"
            icon="chatbubble-outline"
            label={t('feed.signInToReply')}
            onPress={startReply}
            className="flex-1"
          />
        </ScreenFooter>
      )}
    </>
  );
}
