import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ColumnMappingCard } from '@/components/hall-analysis/ColumnMappingCard';
import {
  Button,
  CardListSkeleton,
  Chip,
  List,
  Notice,
  ScreenFooter,
  SectionTitle,
  Text,
} from '@/components/ui';
import { useBalanceTable } from '@/hooks/balance/use-balance-table';
import { useTokyoDate } from '@/hooks/use-current-time';
import { BALANCE_FIELDS } from '@/utils/balance/csv/columns';
import { omitRecordedRows } from '@/utils/balance/csv/import-rows';
import {
  MAX_BALANCE_LINES,
  MAX_BALANCE_MEGABYTES,
  type BalanceTableOptions,
} from '@/utils/balance/csv/parse-balance-table';
import type { BalanceRow, SkippedRow } from '@/utils/balance/csv/read-row';
import { formatNumber } from '@/utils/format-number';
import { joinDetails } from '@/utils/join-details';
import type { PlaySession } from '@/utils/play-sessions/play-session';
import { DateQuestions } from './DateQuestions';
import { ImportTotalsCard } from './ImportTotalsCard';

const MAX_QUOTED_CELL_LENGTH = 20;
const MAX_QUOTED_ROW_LENGTH = 120;

function SkippedRowItem({ row: { lineNumber, reason, cell, text } }: { row: SkippedRow }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="border-b border-border py-2">
      <Text variant="bodySmall" numberOfLines={1}>
        {text.slice(0, MAX_QUOTED_ROW_LENGTH)}
      </Text>
      <Text variant="caption" color="warning">
        {joinDetails(
          t('balanceCsv.line', { lineNumber }),
          t(`balanceTable.${reason}`, { cell: cell.slice(0, MAX_QUOTED_CELL_LENGTH) }),
        )}
      </Text>
    </View>
  );
}

type ImportPreviewProps = {
  text: string;
  /** Every stored session. */
  sessions: PlaySession[];
  isImporting: boolean;
  onImport: (rows: BalanceRow[]) => void;
  onCancel: () => void;
};

export function ImportPreview({
  text,
  sessions,
  isImporting,
  onImport,
  onCancel,
}: ImportPreviewProps): ReactElement {
  const { t } = useTranslation();
  const today = useTokyoDate();
  const [options, setOptions] = useState<BalanceTableOptions>({});
  const [includesRecorded, setIncludesRecorded] = useState(false);
  const { table, isParsing } = useBalanceTable(text, options);
  const newRows = useMemo(() => (table ? omitRecordedRows(table.rows, sessions) : []), [table, sessions]);
  if (!table) return <CardListSkeleton />;

  const recordedCount = table.rows.length - newRows.length;
  const rows = includesRecorded ? table.rows : newRows;
  const { errorCode, skippedRows } = table;

  const header = (
    <View className="gap-3 pt-1">
      {errorCode && (
        <Notice
          tone="warning"
          icon="warning"
          message={t(`balanceCsv.${errorCode}`, {
            maxLines: formatNumber(MAX_BALANCE_LINES),
            maxMegabytes: MAX_BALANCE_MEGABYTES,
          })}
        />
      )}
      {rows.length > 0 && <ImportTotalsCard rows={rows} />}
      <DateQuestions
        skippedRows={skippedRows}
        today={today}
        answers={options}
        onAnswer={(answer) => setOptions({ ...options, ...answer })}
      />
      {recordedCount > 0 && (
        <Notice tone="warning" icon="copy" message={t('balanceCsv.recorded', { count: recordedCount })}>
          <View className="flex-row flex-wrap gap-x-1.5">
            <Chip
              label={t('balanceCsv.omitRecorded')}
              isSelected={!includesRecorded}
              onPress={() => setIncludesRecorded(false)}
            />
            <Chip
              label={t('balanceCsv.includeRecorded')}
              isSelected={includesRecorded}
              onPress={() => setIncludesRecorded(true)}
            />
          </View>
        </Notice>
      )}
      {table.sampleCells.length > 0 && (
        <ColumnMappingCard
          fields={BALANCE_FIELDS}
          getFieldLabel={(field) => t(`balanceTable.${field}`)}
          columns={options.columns ?? table.columns}
          sampleCells={table.sampleCells}
          onChange={(columns) => setOptions({ ...options, columns })}
        />
      )}
      {skippedRows.length > 0 && (
        <SectionTitle title={t('balanceCsv.skippedRows', { count: skippedRows.length })} />
      )}
    </View>
  );

  return (
    <>
      <List
        data={skippedRows}
        keyExtractor={({ lineNumber }) => String(lineNumber)}
        renderItem={({ item }) => <SkippedRowItem row={item} />}
        ListHeaderComponent={header}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
      />
      <ScreenFooter>
        <Button variant="secondary" label={t('common.cancel')} isDisabled={isImporting} onPress={onCancel} />
        <Button
          label={t('balanceCsv.importCount', { count: rows.length })}
          isDisabled={rows.length === 0}
          isLoading={isImporting || isParsing}
          onPress={() => onImport(rows)}
          className="flex-1"
        />
      </ScreenFooter>
    </>
  );
}
