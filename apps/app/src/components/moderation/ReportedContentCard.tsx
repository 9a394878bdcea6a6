import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ReportedContent } from '@/api/generated/client';
import { AuthorLine } from '@/components/posts/AuthorLine';
import { PhotoGrid } from '@/components/posts/PhotoGrid';
import { Button, Card, ConfirmSheet, Tag, Text } from '@/components/ui';
import { useReportDecision } from '@/hooks/moderation/use-moderation';

type ReportedContentCardProps = { content: ReportedContent };

export function ReportedContentCard({ content }: ReportedContentCardProps): ReactElement {
  const { t } = useTranslation();
  const { mutate: sendDecision, isPending, variables: decision } = useReportDecision(content);
  const [isConfirming, setIsConfirming] = useState(false);

  function hideContent(): void {
    setIsConfirming(false);
    sendDecision('hide');
  }

  return (
    <Card testID="reported-content" className="mt-3 gap-3 p-4">
      <AuthorLine
        content={content}
        accessory={<Tag label={t(content.replyId ? 'moderation.reply' : 'feed.post')} />}
      />
      <Text selectable>{content.text}</Text>
      <PhotoGrid content={content} />
      <View className="flex-row flex-wrap gap-1.5">
        {content.state === 'hidden' && <Tag tone="error" icon="eye-off" label={t('moderation.autoHidden')} />}
        {content.reasons.map(({ reason, reportCount }) => (
          <Tag
            key={reason}
            tone="warning"
            icon="flag"
            label={`${t(`moderation.${reason}`)} ×${reportCount}`}
          />
        ))}
      </View>
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          size="small"
          label={t('moderation.dismiss')}
          onPress={() => sendDecision('dismiss')}
          isDisabled={isPending}
          isLoading={isPending && decision === 'dismiss'}
          className="flex-1"
        />
        <Button
          variant="danger"
          size="small"
          icon="eye-off"
          label={t('moderation.hide')}
          onPress={() => setIsConfirming(true)}
          isDisabled={isPending}
          isLoading={isPending && decision === 'hide'}
          className="flex-1"
        />
      </View>
      {isConfirming && (
        <ConfirmSheet
          title={t('moderation.hideTitle')}
          message={t('moderation.hideBody')}
          confirmLabel={t('moderation.hide')}
          onConfirm={hideContent}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
