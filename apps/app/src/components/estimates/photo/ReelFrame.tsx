import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui';

/** Dims the camera's image around a window with one column per reel. */
export function ReelFrame(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="pointer-events-none absolute inset-0">
      <View className="flex-1 justify-end bg-scrim/60 p-4">
        <Text variant="label" className="text-center">
          {t('photo.framingHint')}
        </Text>
      </View>
      <View className="flex-row">
        <View className="flex-1 bg-scrim/60" />
        <View
          className="w-[86%] flex-row justify-evenly border-2 border-primary"
          style={{ aspectRatio: 1.5 }}
        >
          <View className="w-px bg-primary" />
          <View className="w-px bg-primary" />
        </View>
        <View className="flex-1 bg-scrim/60" />
      </View>
      <View className="flex-1 bg-scrim/60 p-4" />
    </View>
  );
}
