import { getHighProbability, type UnitStatistics } from '@rokuscope/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Button, ChipTabs, EmptyState, List, SearchField, Tag, Text } from '@/components/ui';
import { useHallAnalysisLabels } from '@/hooks/hall-analysis/use-hall-analysis-labels';
import { useModels } from '@/hooks/models/use-models';
import { formatPercent } from '@/utils/format-number';
import { createGridRows, type UnitGridRow } from '@/utils/hall-analysis/unit-grid';
import { listUnitOrders, searchUnits, sortUnits, type UnitOrder } from '@/utils/hall-analysis/unit-list';
import { CountsRow } from './CountsRow';
import { UnitCell } from './UnitCell';

type UnitListPanelProps = {
  units: UnitStatistics[];
  hasDiffs: boolean;
  /** Present while `units` are those of one model. */
  onShowAll: (() => void) | undefined;
  onOpenUnit: (unit: UnitStatistics) => void;
};

/** Shows the units as a grid when they are sorted by unit number, and otherwise as a list. */
export function UnitListPanel({ units, hasDiffs, onShowAll, onOpenUnit }: UnitListPanelProps): ReactElement {
  const { t } = useTranslation();
  const { getModelLabel } = useHallAnalysisLabels();
  const models = useModels();
  const [query, setQuery] = useState('');
  const [order, setOrder] = useState<UnitOrder>('unit');
  const matches = searchUnits(units, query, models);

  function renderGridRow(row: UnitGridRow): ReactElement {
    return (
      <View className="px-3.5">
        {row.isFirstOfModel && (
          <Text role="heading" variant="labelSmall" numberOfLines={1} className="px-0.5 pb-1 pt-3">
            {getModelLabel(row.units[0])}
          </Text>
        )}
        <View className="flex-row">
          {row.units.map((unit, index) => (
            <UnitCell key={index} unit={unit} onPress={() => onOpenUnit(unit)} />
          ))}
        </View>
      </View>
    );
  }

  function renderListRow(unit: UnitStatistics): ReactElement {
    const probabilityTag = order === 'highProbability' && unit.probs && (
      <Tag
        tone={unit.isLikelyHigh ? 'success' : 'secondary'}
        label={formatPercent(getHighProbability(unit.probs))}
      />
    );
    return (
      <Pressable role="button" onPress={() => onOpenUnit(unit)} className="active:opacity-60">
        <CountsRow row={unit} title={getModelLabel(unit)} hasUnitNumber accessory={probabilityTag} />
      </Pressable>
    );
  }

  const legend = (
    <Text variant="caption" color="textTertiary" className="px-4 pt-1">
      {t(hasDiffs ? 'hallAnalysis.gridHint' : 'hallAnalysis.gridGamesHint')}
    </Text>
  );
  return (
    <>
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={t('hallAnalysis.searchUnits')}
        className="mx-4 my-1"
      />
      <ChipTabs
        options={listUnitOrders(units).map((value) => ({ value, label: t(`hallAnalysis.${value}Order`) }))}
        value={order}
        onChange={setOrder}
      />
      <List<UnitGridRow | UnitStatistics>
        key={order}
        data={order === 'unit' ? createGridRows(matches) : sortUnits(matches, order)}
        renderItem={({ item }) => ('units' in item ? renderGridRow(item) : renderListRow(item))}
        keyExtractor={(item) => String('units' in item ? item.units[0].unit : item.unit)}
        keyboardDismissMode="on-drag"
        ListHeaderComponent={order === 'unit' && matches.length > 0 ? legend : null}
        ListEmptyComponent={<EmptyState icon="search" title={t('hallAnalysis.noMatchingUnits')} />}
        ListFooterComponent={
          onShowAll && (
            <Button
              variant="secondary"
              size="small"
              label={t('hallAnalysis.allModels')}
              onPress={onShowAll}
              className="mx-4 mt-3"
            />
          )
        }
        contentContainerStyle={{ paddingBottom: 8 }}
      />
    </>
  );
}
