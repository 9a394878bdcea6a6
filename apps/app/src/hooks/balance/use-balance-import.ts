import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useModels } from '@/hooks/models/use-models';
import { importResults, loadAllSessions, undoImport } from '@/stores/balance/balance-imports';
import { convertRowsToResults } from '@/utils/balance/csv/import-rows';
import type { BalanceRow } from '@/utils/balance/csv/read-row';
import { getHallReference } from '@/utils/play-sessions/get-hall-reference';
import type { PlaySession } from '@/utils/play-sessions/play-session';
import { showToast } from '@/utils/toast';

type BalanceImport = {
  /** Every stored session; undefined while they are loading. */
  sessions: PlaySession[] | undefined;
  isBusy: boolean;
  importRows: (rows: BalanceRow[], onImported: () => void) => void;
  removeImport: (importedAt: string) => void;
};

/** Reloads the sessions once after an import or undo. A subscription would list them all again for every saved row. */
export function useBalanceImport(): BalanceImport {
  const { t } = useTranslation();
  const models = useModels();
  const [sessions, setSessions] = useState<PlaySession[]>();
  const [loadError, setLoadError] = useState<unknown>();
  useEffect(() => void loadAllSessions().then(setSessions, setLoadError), []);

  const { mutate, isPending } = useMutation({
    mutationFn: (changeSessions: () => Promise<void>) => changeSessions(),
    onError: () => showToast('error', t('common.writeFailedTitle')),
    onSettled: () => loadAllSessions().then(setSessions, setLoadError),
  });
  if (loadError) throw loadError;

  function importRows(rows: BalanceRow[], onImported: () => void): void {
    const knownHalls = (sessions ?? []).flatMap((session) => getHallReference(session) ?? []);
    mutate(async () => {
      await importResults(convertRowsToResults(rows, models, knownHalls));
      onImported();
      showToast('success', t('balanceCsv.imported', { count: rows.length }));
    });
  }

  function removeImport(importedAt: string): void {
    mutate(async () => {
      await undoImport(importedAt);
      showToast('success', t('balanceCsv.undone'));
    });
  }

  return { sessions, isBusy: isPending, importRows, removeImport };
}
