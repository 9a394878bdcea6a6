import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SavedImageTile } from '@/components/settings/SavedImageTile';
import { EmptyState, Screen, ScreenHeader } from '@/components/ui';
import { useRecords } from '@/hooks/use-records';
import { savedImageCollection } from '@/stores/settings/saved-images';
import { sortNewestFirst } from '@/utils/sort-newest-first';

export function SavedImagesScreen(): ReactElement {
  const { t } = useTranslation();
  const images = sortNewestFirst(useRecords(savedImageCollection), (image) => image.createdAt);
  return (
    <Screen>
      <ScreenHeader title={t('more.savedImages')} />
      {images.length === 0 ? (
        <EmptyState
          icon="images-outline"
          title={t('more.noImagesTitle')}
          message={t('more.noImagesBody', { button: t('common.saveImage') })}
        />
      ) : (
        <FlashList
          data={images}
          numColumns={2}
          renderItem={({ item }) => <SavedImageTile image={item} />}
          keyExtractor={(image) => image.id}
          contentContainerStyle={{ paddingHorizontal: 10, paddingBottom: 10 }}
        />
      )}
    </Screen>
  );
}
