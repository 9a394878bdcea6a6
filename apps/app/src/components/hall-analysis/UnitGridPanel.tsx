import type { ModelStatistics, UnitStatistics } from '@rokuscope/shared';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text } from '@/components/ui';
import { useHallAnalysisLabels } from '@/hooks/hall-analysis/use-hall-analysis-labels';
import { createGridRows, type UnitGridRow } from '@/utils/hall-analysis/unit-grid';
import { UnitCell } from './UnitCell';

type UnitGridPanelProps = {
  units: UnitStatistics[];
  hasDiffs: boolean;
  /** Limits the grid to one model. */
  model: ModelStatistics | undefined;
  onShowAll: () => void;
  onOpenUnit: (unit: UnitStatistics) => void;
};

export function UnitGridPanel({
  units,
  hasDiffs,
  model,
  onShowAll,
  onOpenUnit,
}: UnitGridPanelProps): ReactElement {
  const { t } = useTranslation();
  const { getModelLabel } = useHallAnalysisLabels();

  function renderRow({ item }: { item: UnitGridRow }): ReactElement {
    return (
      <View>
        {item.isFirstOfModel && (
          <Text role="heading" variant="labelSmall" numberOfLines={1} className="px-0.5 pb-1 pt-3">
            {getModelLabel(item.units[0])}
          </Text>
        )}
        <View className="flex-row">
          {item.units.map((unit, index) => (
            <UnitCell key={index} unit={unit} onPress={() => onOpenUnit(unit)} />
          ))}
        </View>
      </View>
    );
  }

  return (
    <FlashList
      data={createGridRows(model?.units ?? units)}
      renderItem={renderRow}
      keyExtractor={(row) => String(row.units[0].unit)}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <Text variant="caption" color="textTertiary" className="px-0.5 pt-1">
          {t(hasDiffs ? 'hallAnalysis.gridHint' : 'hallAnalysis.gridGamesHint')}
        </Text>
      }
      ListFooterComponent={
        model && (
          <Button
            variant="secondary"
            size="small"
            label={t('hallAnalysis.allModels')}
            onPress={onShowAll}
            className="mx-0.5 mt-3"
          />
        )
      }
      contentContainerStyle={{ paddingHorizontal: 14, paddingBottom: 8 }}
    />
  );
}
