import { Image, type ImageSource } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Modal, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Text } from '@/components/ui';

const MAX_ZOOM_SCALE = 4;

type PhotoViewerProps = { sources: ImageSource[]; initialIndex: number; onClose: () => void };

/** Open while mounted. Swiping changes the photo. */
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
      <View className="flex-1 bg-scrim">
        <FlatList
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          data={sources}
          initialScrollIndex={initialIndex}
          getItemLayout={(_, index) => ({ length: width, offset: width * index, index })}
          onScroll={({ nativeEvent }) => setCurrentIndex(Math.round(nativeEvent.contentOffset.x / width))}
          renderItem={({ item, index }) => (
            <ScrollView
              maximumZoomScale={MAX_ZOOM_SCALE}
              showsVerticalScrollIndicator={false}
              style={{ width }}
            >
              <Image
                source={item}
                alt={t('feed.photo', { number: index + 1 })}
                contentFit="contain"
                style={{ width, height }}
              />
            </ScrollView>
          )}
        />
        <View
          className="absolute left-4 right-4 flex-row items-center justify-between"
          style={{ top: insets.top + 8 }}
        >
          <View className="rounded-full bg-surfaceRaised/80 px-3 py-1.5">
            <Text variant="figureSmall">{`${currentIndex + 1} / ${sources.length}`}</Text>
          </View>
          <IconButton
            icon="close"
            color="textPrimary"
            label={t('common.close')}
            onPress={onClose}
            className="bg-surfaceRaised/80"
          />
        </View>
      </View>
    </Modal>
  );
}
