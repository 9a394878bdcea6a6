import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRecord } from '@/components/app/MissingRecord';
import {
  Button,
  Card,
  ConfirmSheet,
  IconButton,
  Screen,
  ScreenFooter,
  ScreenHeader,
  ScreenScrollView,
} from '@/components/ui';
import { useAdapters } from '@/hooks/use-adapters';
import { useLanguage } from '@/hooks/use-language';
import { useRecord } from '@/hooks/use-records';
import { savedImageCollection } from '@/stores/settings/saved-images';
import { formatDateTime } from '@/utils/format-date';
import { showToast } from '@/utils/toast';

export function SavedImageScreen({ route }: StaticScreenProps<{ imageId: string }>): ReactElement {
  const { imageId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const { files, sharing } = useAdapters();
  const image = useRecord(savedImageCollection, imageId);
  const [aspectRatio, setAspectRatio] = useState(1);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  if (!image) return <MissingRecord />;

  const uri = files.getFileUri(image.fileName);
  const shareImage = (): void =>
    void sharing.shareImage(uri, image.title).catch(() => showToast('error', t('more.shareFailed')));

  function deleteImage(): void {
    navigation.goBack();
    void savedImageCollection.remove(imageId);
  }

  return (
    <Screen>
      <ScreenHeader title={image.title} subtitle={formatDateTime(image.createdAt, language)} />
      <ScreenScrollView>
        <Card className="my-auto">
          <Image
            source={{ uri }}
            accessibilityLabel={image.title}
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            style={{ width: '100%', aspectRatio }}
          />
        </Card>
      </ScreenScrollView>
      <ScreenFooter>
        <IconButton
          variant="filled"
          color="error"
          icon="trash-outline"
          label={t('common.delete')}
          onPress={() => setIsConfirmingDeletion(true)}
        />
        <Button icon="share-outline" label={t('common.share')} onPress={shareImage} className="flex-1" />
      </ScreenFooter>
      {isConfirmingDeletion && (
        <ConfirmSheet
          title={t('more.deleteImageTitle')}
          message={t('more.deleteImageBody')}
          confirmLabel={t('common.delete')}
          onConfirm={deleteImage}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Screen>
  );
}
