import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Skeleton } from '@/components/ui';

type PostSkeletonProps = { rowCount: number };

export function PostSkeleton({ rowCount }: PostSkeletonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="flex-row gap-3 border-b border-border py-4">
          <View className="h-10 w-10 overflow-hidden rounded-full">
            <Skeleton className="h-10" />
          </View>
          <View className="flex-1 gap-3">
            <Skeleton className="h-4 w-32" />
            <Skeleton className="h-4" />
            <Skeleton className="h-4 w-2/3" />
          </View>
        </View>
      ))}
    </View>
  );
}
