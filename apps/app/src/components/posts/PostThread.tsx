import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import type { Post, Reply } from '@/api/generated/client';
import { Button, PagedList, ScreenFooter, Text } from '@/components/ui';
import { useAccount, useRequireMember } from '@/hooks/account/use-account';
import { useReplies } from '@/hooks/posts/use-posts';
import type { ReplyForm } from '@/hooks/posts/use-reply-form';
import { useScrollToReply } from '@/hooks/posts/use-scroll-to-reply';
import { PostDetail } from './PostDetail';
import { PostSkeleton } from './PostSkeleton';
import { ReplyComposer } from './ReplyComposer';
import { ReplyRow } from './ReplyRow';

type PostThreadProps = {
  post: Post;
  replyForm: ReplyForm;
  highlightedReplyId: string | undefined;
  translatedIds: string[];
  onTranslate: (contentId: string) => void;
  onOpenMenu: (reply: Reply) => void;
};

/** A post, its replies and the reply field. */
export function PostThread({
  post,
  replyForm,
  highlightedReplyId,
  translatedIds,
  onTranslate,
  onOpenMenu,
}: PostThreadProps): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const requireMember = useRequireMember();
  const replies = useReplies(post.id);
  const listRef = useScrollToReply(replies, highlightedReplyId);
  const inputRef = useRef<TextInput>(null);

  function startReply(): void {
    requireMember(() => inputRef.current?.focus());
  }

  function sendReply(): void {
    requireMember(() => replyForm.sendReply());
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
            isHighlighted={reply.id === highlightedReplyId}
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
