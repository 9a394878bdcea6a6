import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ImportHistory } from '@/components/balance/csv/ImportHistory';
import { ImportPreview } from '@/components/balance/csv/ImportPreview';
import { ImportSourceCard, type ImportSource } from '@/components/balance/csv/ImportSourceCard';
import { CardListSkeleton, Screen, ScreenHeader, ScreenScrollView } from '@/components/ui';
import { useBalanceImport } from '@/hooks/balance/use-balance-import';

export function BalanceImportScreen(): ReactElement {
  const { t } = useTranslation();
  const { sessions, isBusy, importRows, removeImport } = useBalanceImport();
  const [source, setSource] = useState<ImportSource>();
  const clearSource = (): void => setSource(undefined);
  return (
    <Screen>
      <ScreenHeader title={t('balanceCsv.import')} subtitle={source?.name} />
      {!sessions && <CardListSkeleton />}
      {sessions && source && (
        <ImportPreview
          text={source.text}
          sessions={sessions}
          isImporting={isBusy}
          onImport={(rows) => importRows(rows, clearSource)}
          onCancel={clearSource}
        />
      )}
      {sessions && !source && (
        <ScreenScrollView>
          <ImportSourceCard onRead={setSource} />
          <ImportHistory sessions={sessions} isBusy={isBusy} onUndo={removeImport} />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
