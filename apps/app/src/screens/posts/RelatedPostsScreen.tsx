import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PostList } from '@/components/posts/PostList';
import { Screen, ScreenHeader } from '@/components/ui';
import { useModel } from '@/hooks/models/use-models';
import { usePosts } from '@/hooks/posts/use-posts';
import { useLanguage } from '@/hooks/use-language';
import { getShortModelName } from '@/i18n/catalog-labels';

type RelatedPostsParams = { hallId?: string; hallName?: string; modelId?: string };

/** Every post about one hall or model. */
export function RelatedPostsScreen({ route }: StaticScreenProps<RelatedPostsParams>): ReactElement {
  const { hallId, hallName, modelId } = route.params;
  const { t } = useTranslation();
  const language = useLanguage();
  const model = useModel(modelId);
  const posts = usePosts({ hall: hallId, model: modelId });
  return (
    <Screen>
      <ScreenHeader
        title={t('feed.recentPosts')}
        subtitle={model ? getShortModelName(model, language) : hallName}
      />
      <PostList list={posts} draftSource={route.params} />
    </Screen>
  );
}
