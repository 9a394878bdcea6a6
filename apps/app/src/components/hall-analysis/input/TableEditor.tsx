import type { HallRow } from '@rokuscope/shared';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormScrollView, IconButton, Notice, SectionTitle } from '@/components/ui';
import type { HallTableInput } from '@/hooks/hall-analysis/use-hall-table-input';
import type { InputDestination } from '@/hooks/hall-analysis/use-input-destination';
import type { InputDay } from '@/utils/hall-analysis/input-days';
import { joinDetails } from '@/utils/join-details';
import { CountsRow } from '../CountsRow';
import { DestinationCard } from './DestinationCard';
import { InputDayRow } from './InputDayRow';
import { PasteCard } from './PasteCard';
import { RowFormSheet } from './RowFormSheet';
import { TableTextCard } from './TableTextCard';

function countRows(tables: HallRow[][]): number {
  return tables.reduce((rowCount, { length }) => rowCount + length, 0);
}

type TableEditorProps = { input: HallTableInput; destination: InputDestination };

/** The input, its corrections, and a preview of one day's rows or of several days. */
export function TableEditor({ input, destination }: TableEditorProps): ReactElement {
  const { t } = useTranslation();
  const [isFormOpen, setIsFormOpen] = useState(false);
  const { days } = destination;
  const formDay = days.find(
    ({ hall, date }) => hall?.id === destination.hall?.id && date === destination.date,
  );
  const rowCount = countRows(days.map(({ rows }) => rows));
  const repeatedCount = countRows(input.tables) - rowCount;

  function renderItem({ item }: { item: HallRow | InputDay }): ReactElement {
    if ('rows' in item)
      return <InputDayRow day={item} hasHallName={destination.statedHallNames.length > 1} />;
    const removeButton = input.formRows.some(({ unit }) => unit === item.unit) && (
      <IconButton
        icon="close-circle"
        color="textTertiary"
        label={t('hallInput.removeRow', { unit: item.unit })}
        onPress={() => input.removeFormRow(item.unit)}
        className="-mx-2"
      />
    );
    const title = item.modelName || t('hallAnalysis.unknownModel');
    return <CountsRow row={item} title={title} hasUnitNumber accessory={removeButton} />;
  }

  const listHeader = (
    <View className="gap-3 px-4 py-1">
      <DestinationCard destination={destination} />
      <TableTextCard input={input} onAddRow={() => setIsFormOpen(true)} />
      {input.pastes.map((paste, index) => (
        <PasteCard
          key={paste.id}
          paste={paste}
          title={paste.fileName ?? t('hallInput.pasteTitle', { position: index + 1 })}
          onCorrect={(corrections) => input.correctPaste(paste, corrections)}
          onRemove={() => input.removePaste(paste)}
        />
      ))}
      {repeatedCount > 0 && <Notice message={t('hallInput.repeatedUnits', { count: repeatedCount })} />}
      {rowCount > 0 && (
        <SectionTitle
          title={joinDetails(
            t('hallInput.preview'),
            days.length > 1 && t('forecast.dayCount', { count: days.length }),
            t('hallInput.rowCount', { count: rowCount }),
          )}
        />
      )}
    </View>
  );

  return (
    <>
      <FlashList<HallRow | InputDay>
        data={days.length === 1 ? days[0].rows : days}
        renderItem={renderItem}
        keyExtractor={(item) => ('rows' in item ? `${item.date}/${item.hall?.id}` : String(item.unit))}
        ListHeaderComponent={listHeader}
        renderScrollComponent={FormScrollView}
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
      />
      {isFormOpen && (
        <RowFormSheet
          previousRow={input.formRows.at(-1)}
          existingRows={formDay?.rows ?? []}
          onAdd={input.addFormRow}
          onClose={() => setIsFormOpen(false)}
        />
      )}
    </>
  );
}
