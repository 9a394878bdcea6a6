import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PostTagLabel } from '@/components/posts/PostTagLabel';
import { Card, IconButton, Tag, Text } from '@/components/ui';
import { useAdapters } from '@/hooks/use-adapters';
import { useLanguage } from '@/hooks/use-language';
import type { Draft } from '@/stores/posts/drafts';
import { formatDateTime } from '@/utils/format-date';
import { joinDetails } from '@/utils/join-details';

const THUMBNAIL_STYLE = { width: 48, height: 48, borderRadius: 8 };

type DraftCardProps = { draft: Draft; onEdit: () => void; onDelete: () => void };

export function DraftCard({ draft, onEdit, onDelete }: DraftCardProps): ReactElement {
  const { t } = useTranslation();
  const { files } = useAdapters();
  const language = useLanguage();
  return (
    <View className="mb-3">
      <Card onPress={onEdit} className="gap-2.5 py-4 pl-4 pr-14">
        <Text numberOfLines={3}>{draft.text.trim() || t('compose.noText')}</Text>
        {draft.photosLocal.length > 0 && (
          <View className="flex-row gap-1.5">
            {draft.photosLocal.map((fileName) => (
              <Image key={fileName} source={{ uri: files.getFileUri(fileName) }} style={THUMBNAIL_STYLE} />
            ))}
          </View>
        )}
        <View className="flex-row flex-wrap items-center gap-2">
          {draft.isUnconfirmed && <Tag tone="info" label={t('compose.unconfirmedLabel')} />}
          <PostTagLabel tag={draft.tag} />
          <Text variant="caption" color="textTertiary" className="shrink">
            {joinDetails(formatDateTime(draft.updatedAt, language), draft.hallName)}
          </Text>
        </View>
      </Card>
      <IconButton
        icon="trash-outline"
        color="textTertiary"
        label={t('common.delete')}
        onPress={onDelete}
        className="absolute right-1.5 top-1.5"
      />
    </View>
  );
}
