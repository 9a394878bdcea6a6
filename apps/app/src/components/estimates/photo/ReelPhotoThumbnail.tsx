import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { BottomSheet } from '@/components/ui';
import { useAdapters } from '@/hooks/use-adapters';

type ReelPhotoThumbnailProps = { fileName: string };

/** Renders nothing when the file is absent, as for an estimate that was synced from another device. */
export function ReelPhotoThumbnail({ fileName }: ReelPhotoThumbnailProps): ReactElement | null {
  const { t } = useTranslation();
  const uri = useAdapters().files.getFileUri(fileName);
  const [isAbsent, setIsAbsent] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);
  if (isAbsent) return null;

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('photo.reelPhoto')}
        onPress={() => setIsExpanded(true)}
        className="self-start overflow-hidden rounded-xl active:opacity-70"
      >
        <Image
          source={uri}
          cachePolicy="none"
          onError={() => setIsAbsent(true)}
          style={{ width: 72, height: 72 }}
        />
      </Pressable>
      {isExpanded && (
        <BottomSheet title={t('photo.reelPhoto')} onClose={() => setIsExpanded(false)}>
          <Image source={uri} cachePolicy="none" contentFit="contain" style={{ aspectRatio: 3 / 4 }} />
        </BottomSheet>
      )}
    </>
  );
}
