import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ReportAiAnswerButton } from '@/components/ai/ReportAiAnswerButton';
import { Button, Card, Notice, Skeleton, Tag, Text } from '@/components/ui';
import { useTranslatedText } from '@/hooks/posts/use-post-actions';
import { useErrorMessage } from '@/hooks/use-error-message';

type PostTranslationCardProps = { text: string };

export function PostTranslationCard({ text }: PostTranslationCardProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { data, error, refetch } = useTranslatedText(text);

  if (error) {
    return (
      <Notice tone="error" icon="alert-circle" message={getErrorMessage(error)}>
        <Button variant="secondary" size="small" label={t('common.retry')} onPress={refetch} />
      </Notice>
    );
  }
  if (!data) return <Skeleton className="h-20" />;
  return (
    <Card tone="secondary" className="px-3 pt-3">
      <Text selectable>{data.text}</Text>
      <View className="flex-row flex-wrap items-center justify-between">
        <Tag tone="secondary" icon="sparkles" label={t('feed.translated')} />
        <ReportAiAnswerButton task="translate" text={data.text} />
      </View>
    </Card>
  );
}
