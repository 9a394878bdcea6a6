import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Skeleton } from './Skeleton';

export function CardListSkeleton(): ReactElement {
  return (
    <View className="flex-1 gap-3 overflow-hidden px-4 pt-1">
      <Skeleton className="h-28" />
      <Skeleton className="h-28" />
      <Skeleton className="h-28" />
    </View>
  );
}
