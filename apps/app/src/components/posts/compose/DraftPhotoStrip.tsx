import { MAX_POST_PHOTOS } from '@rokuscope/shared';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import { Icon, PermissionSheet, Text } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import type { DraftPhotos } from '@/hooks/posts/use-draft-photos';

export function DraftPhotoStrip({
  photos,
  addPhotos,
  removePhoto,
  isAdding,
  isDenied,
  dismissDenial,
}: DraftPhotos): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-2">
      {photos.map(({ fileName, uri }, index) => (
        <View
          key={fileName}
          className="h-20 w-20 shrink items-end overflow-hidden rounded-xl bg-surfaceRaised"
        >
          <Image source={{ uri }} style={StyleSheet.absoluteFill} />
          <Pressable
            role="button"
            aria-label={t('compose.removePhoto', { number: index + 1 })}
            onPress={() => removePhoto(fileName)}
            className="h-11 w-11 items-end p-1 active:opacity-60"
          >
            <View className="h-6 w-6 items-center justify-center rounded-full bg-scrim/70">
              <Icon name="close" size={16} color="textPrimary" />
            </View>
          </Pressable>
        </View>
      ))}
      {photos.length < MAX_POST_PHOTOS && (
        <Pressable
          role="button"
          aria-label={t('compose.addPhotos')}
          disabled={isAdding}
          onPress={() => addPhotos()}
          className="h-20 w-20 shrink items-center justify-center gap-1 rounded-xl border border-dashed border-textTertiary/50 active:opacity-60"
        >
          {isAdding ? (
            <ActivityIndicator color={COLORS.primary} />
          ) : (
            <Icon name="images-outline" size={24} color="onPrimaryContainer" />
          )}
          <Text variant="numberTiny" color="textTertiary">{`${photos.length} / ${MAX_POST_PHOTOS}`}</Text>
        </Pressable>
      )}
      {isDenied && (
        <PermissionSheet
          title={t('compose.permissionTitle')}
          message={t('compose.permissionBody')}
          onClose={dismissDenial}
        />
      )}
    </View>
  );
}
