import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BrandMark, Button, PermissionSheet, ScreenFooter, Text, TopGlow } from '@/components/ui';
import { APP_NAME } from '@/constants/brand';
import { useImageExport } from '@/hooks/use-image-export';

type ImageExportFooterProps = {
  title: string;
  /** Replaces the Save image button. */
  secondaryAction?: { label: string; onPress: () => void };
  children: ReactNode;
};

/** Save image and Share buttons. `children` is the image's content, rendered off screen under the brand. */
export function ImageExportFooter({
  title,
  secondaryAction,
  children,
}: ImageExportFooterProps): ReactElement {
  const { t } = useTranslation();
  const imageRef = useRef<View>(null);
  const { saveImage, shareImage, isSaving, isSharing, isPermissionDenied, dismissPermissionDenial } =
    useImageExport(imageRef, title);
  return (
    <>
      <View aria-hidden className="pointer-events-none absolute -left-[2000px] top-0">
        <View
          ref={imageRef}
          testID="exported-image"
          collapsable={false}
          className="w-[390px] gap-3 overflow-hidden bg-background p-4"
        >
          <TopGlow />
          <View className="flex-row items-center gap-2">
            <BrandMark size={30} />
            <Text variant="wordmarkSmall">{APP_NAME}</Text>
          </View>
          {children}
        </View>
      </View>
      <ScreenFooter>
        {secondaryAction ? (
          <Button variant="secondary" {...secondaryAction} className="flex-1 self-stretch" />
        ) : (
          <Button
            variant="secondary"
            icon="download-outline"
            label={t('common.saveImage')}
            onPress={saveImage}
            isLoading={isSaving}
            className="flex-1 self-stretch"
          />
        )}
        <Button
          icon="share-outline"
          label={t('common.share')}
          onPress={shareImage}
          isLoading={isSharing}
          className="flex-1 self-stretch"
        />
      </ScreenFooter>
      {isPermissionDenied && (
        <PermissionSheet
          title={t('common.savePermissionTitle')}
          message={t('common.savePermissionBody')}
          onClose={dismissPermissionDenial}
        />
      )}
    </>
  );
}
