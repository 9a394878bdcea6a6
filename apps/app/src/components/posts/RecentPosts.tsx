import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, ErrorState, SectionTitle, Text } from '@/components/ui';
import { useOpenCompose } from '@/hooks/posts/use-drafts';
import { usePosts } from '@/hooks/posts/use-posts';
import { PostRow } from './PostRow';
import { PostSkeleton } from './PostSkeleton';

const SHOWN_POST_COUNT = 3;

type RecentPostsProps = { hall?: { id: string; name: string }; modelId?: string };

/** The newest posts about `hall` or `modelId`, as a section of that hall's or model's screen. */
export function RecentPosts({ hall, modelId }: RecentPostsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draftSource = { hallId: hall?.id, hallName: hall?.name, modelId };
  const openCompose = useOpenCompose(draftSource);
  const { items, error, isPaused, refreshList } = usePosts({ hall: hall?.id, model: modelId });

  function renderPosts(): ReactNode {
    if (!items)
      return error || isPaused ? (
        <ErrorState error={error} onRetry={refreshList} />
      ) : (
        <PostSkeleton rowCount={2} />
      );
    if (items.length > 0)
      return items.slice(0, SHOWN_POST_COUNT).map((post) => <PostRow key={post.id} post={post} />);
    return (
      <Card className="mt-2 items-center p-5">
        <Text variant="bodySmall" color="textTertiary">
          {t('feed.emptyTitle')}
        </Text>
      </Card>
    );
  }

  return (
    <View className="pt-2">
      <SectionTitle title={t('feed.recentPosts')} />
      {renderPosts()}
      <View className="flex-row gap-2 pt-3">
        <Button
          variant="secondary"
          size="small"
          icon="create-outline"
          label={t('feed.compose')}
          onPress={openCompose}
          className="flex-1"
        />
        {items && items.length > SHOWN_POST_COUNT && (
          <Button
            variant="secondary"
            size="small"
            label={t('feed.seeAll')}
            onPress={() => navigation.navigate('RelatedPosts', draftSource)}
            className="flex-1"
          />
        )}
      </View>
    </View>
  );
}
