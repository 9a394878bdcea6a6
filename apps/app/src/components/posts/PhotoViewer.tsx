import { Image, type ImageSource } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery } from 'react-native-zoom-toolkit';
import { IconButton, Text } from '@/components/ui';
import { COLORS } from '@/constants/theme';

const MAX_ZOOM_SCALE = 4;

type PhotoViewerProps = { sources: ImageSource[]; initialIndex: number; onClose: () => void };

/** Open while mounted. A swipe changes the photo; a pinch or a double tap zooms it. */
export function PhotoViewer({ sources, initialIndex, onClose }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [currentIndex, setCurrentIndex] = useState(initialIndex);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      {/* On Android, a Modal is a separate window and needs its own gesture root. */}
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: COLORS.scrim }}>
        {/* Stops a tap from bubbling to the PostRow that renders this viewer, which would open the post. */}
        <Pressable accessible={false} className="flex-1">
          <Gallery
            data={sources}
            initialIndex={initialIndex}
            maxScale={MAX_ZOOM_SCALE}
            onIndexChange={setCurrentIndex}
            renderItem={(source, index) => (
              <Image
                source={source}
                alt={t('feed.photo', { number: index + 1 })}
                contentFit="contain"
                style={{ width, height }}
              />
            )}
          />
        </Pressable>
        <View
          className="absolute left-4 right-4 flex-row items-center justify-between"
          style={{ top: insets.top + 8 }}
        >
          <View className="rounded-full bg-surfaceRaised/80 px-3 py-1.5">
            <Text variant="numberSmall">{`${currentIndex + 1} / ${sources.length}`}</Text>
          </View>
          <IconButton
            icon="close"
            color="textPrimary"
            label={t('common.close')}
            onPress={onClose}
            className="bg-surfaceRaised/80"
          />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}
