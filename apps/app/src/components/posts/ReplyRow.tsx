import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Reply } from '@/api/generated/client';
import { IconButton, Text } from '@/components/ui';
import { AuthorAvatar } from './AuthorAvatar';
import { AuthorLine } from './AuthorLine';
import { HiddenNotice } from './HiddenNotice';
import { PostTranslationCard } from './PostTranslationCard';

type ReplyRowProps = { reply: Reply; isHighlighted: boolean; isTranslated: boolean; onOpenMenu: () => void };

export function ReplyRow({ reply, isHighlighted, isTranslated, onOpenMenu }: ReplyRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-3 border-b border-border py-3">
      {isHighlighted && (
        <View
          testID="reply-highlight"
          className="absolute -left-2 -right-2 bottom-1 top-1 rounded-control bg-surfaceRaised"
        />
      )}
      <AuthorAvatar userId={reply.authorId} name={reply.authorName} />
      <View className="flex-1 gap-1">
        <View className="pr-11">
          <AuthorLine content={reply} />
        </View>
        <Text selectable>{reply.text}</Text>
        {reply.state === 'hidden' && <HiddenNotice />}
        {isTranslated && <PostTranslationCard text={reply.text} />}
      </View>
      <IconButton
        icon="ellipsis-horizontal"
        color="textTertiary"
        label={t('feed.replyMenu')}
        onPress={onOpenMenu}
        className="absolute right-0 top-0"
      />
    </View>
  );
}
