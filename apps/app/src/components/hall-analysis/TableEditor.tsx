import type { HallRow } from '@rokuscope/shared';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ModelField } from '@/components/models/ModelField';
import { Card, ChipTabs, FormScrollView } from '@/components/ui';
import type { HallTableInput } from '@/hooks/hall-analysis/use-hall-table-input';
import { formatNumber } from '@/utils/format-number';
import type { SkippedLine } from '@/utils/hall-analysis/table/read-lines';
import { isRejectedRow } from '@/utils/hall-analysis/table/warnings';
import { ColumnMappingCard } from './ColumnMappingCard';
import { PreviewRow } from './PreviewRow';
import { RowFormSheet } from './RowFormSheet';
import { SkippedLineRow } from './SkippedLineRow';
import { TableTextCard } from './TableTextCard';
import { TableWarnings } from './TableWarnings';

function sortRejectedFirst(lines: SkippedLine[]): SkippedLine[] {
  return [...lines.filter(isRejectedRow), ...lines.filter((line) => !isRejectedRow(line))];
}

type TableEditorProps = { input: HallTableInput; header: ReactNode };

/** The text, its corrections and a preview of what was read, in one list below `header`. */
export function TableEditor({ input, header }: TableEditorProps): ReactElement {
  const { t } = useTranslation();
  const [showsSkipped, setShowsSkipped] = useState(false);
  const [isFormOpen, setIsFormOpen] = useState(false);
  const { rows, warnings, skippedLines, columns, sampleCells } = input.table;
  const needsModelName = input.modelName !== '' || warnings.some(({ code }) => code === 'missingModel');
  const tabs = [
    { value: false, label: t('hallAnalysis.rowsRead', { rowCount: formatNumber(rows.length) }) },
    { value: true, label: t('hallAnalysis.linesSkipped', { lineCount: formatNumber(skippedLines.length) }) },
  ];

  function renderItem({ item }: { item: HallRow | SkippedLine }): ReactElement {
    if ('reason' in item) return <SkippedLineRow line={item} />;
    const isAddedRow = input.addedRows.some(({ unit }) => unit === item.unit);
    return (
      <PreviewRow row={item} onRemove={isAddedRow ? () => input.removeAddedRow(item.unit) : undefined} />
    );
  }

  const listHeader = (
    <>
      <View className="gap-3 px-4 pb-2 pt-1">
        {header}
        <TableTextCard
          text={input.text}
          onChangeText={input.changeText}
          onAddPage={input.addPage}
          onClear={input.clearPages}
          onAddRow={() => setIsFormOpen(true)}
        />
        <TableWarnings warnings={warnings} />
        {needsModelName && (
          <Card>
            <ModelField
              label={t('hallAnalysis.defaultModel')}
              modelName={input.modelName}
              kinds={['slot']}
              allowsUnlisted
              onSelect={({ modelName }) => input.changeModelName(modelName)}
              onClear={() => input.changeModelName('')}
            />
          </Card>
        )}
        {sampleCells.length > 0 && (
          <ColumnMappingCard columns={columns} sampleCells={sampleCells} onChange={input.changeColumns} />
        )}
      </View>
      {rows.length + skippedLines.length > 0 && (
        <ChipTabs options={tabs} value={showsSkipped} onChange={setShowsSkipped} />
      )}
    </>
  );

  return (
    <>
      <FlashList<HallRow | SkippedLine>
        data={showsSkipped ? sortRejectedFirst(skippedLines) : rows}
        renderItem={renderItem}
        keyExtractor={(item) => ('reason' in item ? `line-${item.lineNumber}` : `unit-${item.unit}`)}
        ListHeaderComponent={listHeader}
        renderScrollComponent={FormScrollView}
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
      />
      {isFormOpen && (
        <RowFormSheet
          previousRow={input.addedRows.at(-1)}
          onAdd={input.addFormRow}
          onClose={() => setIsFormOpen(false)}
        />
      )}
    </>
  );
}
