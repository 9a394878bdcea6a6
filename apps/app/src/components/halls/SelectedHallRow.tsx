import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice, Skeleton } from '@/components/ui';
import { useHall } from '@/hooks/halls/use-hall';
import { HallRow, type HallRowProps } from './HallRow';

type SelectedHallRowProps = Pick<HallRowProps, 'origin' | 'hasMission'> & { hallId: string };

/** The hall of the pressed marker, which the list may not have loaded. */
export function SelectedHallRow({ hallId, ...props }: SelectedHallRowProps): ReactElement {
  const { t } = useTranslation();
  const { hall, hasFailed } = useHall(hallId);
  if (hall) return <HallRow hall={hall} isSelected {...props} />;
  return (
    <View className="px-2">
      {hasFailed ? <Notice tone="warning" message={t('common.loadFailed')} /> : <Skeleton className="h-16" />}
    </View>
  );
}
