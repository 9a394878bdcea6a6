import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Text } from '@/components/ui';
import { useAdapters } from '@/hooks/use-adapters';
import { useLanguage } from '@/hooks/use-language';
import type { SavedImage } from '@/stores/settings/saved-images';
import { formatDateTime } from '@/utils/format-date';

type SavedImageTileProps = { image: SavedImage };

export function SavedImageTile({ image }: SavedImageTileProps): ReactElement {
  const navigation = useNavigation();
  const language = useLanguage();
  const { files } = useAdapters();
  return (
    <Card onPress={() => navigation.navigate('SavedImage', { imageId: image.id })} className="m-1.5">
      <Image
        source={{ uri: files.getFileUri(image.fileName) }}
        recyclingKey={image.id}
        contentFit="cover"
        contentPosition="top"
        style={{ width: '100%', aspectRatio: 1 }}
      />
      <View className="border-t border-border px-3 py-2">
        <Text variant="labelSmall" numberOfLines={1}>
          {image.title}
        </Text>
        <Text variant="caption" color="textTertiary">
          {formatDateTime(image.createdAt, language)}
        </Text>
      </View>
    </Card>
  );
}
