import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import type { Post } from '@/api/generated/client';
import { Icon } from '@/components/ui';
import { usePhotoSource } from '@/hooks/posts/use-photo-source';
import { PhotoViewer } from './PhotoViewer';

/** The photo indexes in each column, by photo count. */
const COLUMN_LAYOUTS: Record<number, number[][]> = {
  1: [[0]],
  2: [[0], [1]],
  3: [[0], [1, 2]],
  4: [
    [0, 2],
    [1, 3],
  ],
};

type PhotoGridProps = { content: Pick<Post, 'photos' | 'state'> };

export function PhotoGrid({ content: { photos, state } }: PhotoGridProps): ReactElement | null {
  const { t } = useTranslation();
  const getPhotoSource = usePhotoSource(state);
  // A URL instead of an index, so that the viewer closes when a list recycles this grid for another post.
  const [openPhotoUrl, setOpenPhotoUrl] = useState<string>();
  const openIndex = photos.findIndex((url) => url === openPhotoUrl);
  if (photos.length === 0) return null;

  return (
    <View
      className="w-full flex-row gap-0.5 overflow-hidden rounded-card border border-border"
      style={{ aspectRatio: 16 / 10 }}
    >
      {COLUMN_LAYOUTS[photos.length].map((photoIndexes) => (
        <View key={photoIndexes[0]} className="flex-1 gap-0.5">
          {photoIndexes.map((index) => (
            <Pressable
              key={index}
              role="button"
              aria-label={t('feed.photo', { number: index + 1 })}
              onPress={() => setOpenPhotoUrl(photos[index])}
              className="flex-1 items-center justify-center bg-surfaceRaised active:opacity-70"
            >
              <Icon name="image-outline" color="textTertiary" />
              <Image
                source={getPhotoSource(`${photos[index]}/thumbnail`)}
                recyclingKey={photos[index]}
                style={StyleSheet.absoluteFill}
              />
            </Pressable>
          ))}
        </View>
      ))}
      {openIndex >= 0 && (
        <PhotoViewer
          sources={photos.map(getPhotoSource)}
          initialIndex={openIndex}
          onClose={() => setOpenPhotoUrl(undefined)}
        />
      )}
    </View>
  );
}
