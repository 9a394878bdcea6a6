import * as Haptics from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';
import { useRecord } from '@/hooks/use-records';
import {
  getStarredUnitId,
  saveStarredUnit,
  starredUnitCollection,
  type StarredUnit,
} from '@/stores/hall-analysis/starred-units';

type StarButtonProps = { unit: Omit<StarredUnit, 'id'>; className?: string };

export function StarButton({ unit, className }: StarButtonProps): ReactElement {
  const { t } = useTranslation();
  const starredUnit = useRecord(starredUnitCollection, getStarredUnitId(unit));

  function toggleStar(): void {
    void Haptics.selectionAsync();
    if (starredUnit) void starredUnitCollection.remove(starredUnit.id);
    else saveStarredUnit(unit);
  }

  return (
    <IconButton
      icon={starredUnit ? 'star' : 'star-outline'}
      color={starredUnit ? 'warning' : 'textTertiary'}
      label={t(starredUnit ? 'forecast.removeStar' : 'forecast.addStar', { unit: unit.unit })}
      onPress={toggleStar}
      className={className}
    />
  );
}
