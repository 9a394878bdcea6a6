import { getTokyoDate } from '@rokuscope/shared';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/hooks/use-adapters';
import { useLanguage } from '@/hooks/use-language';
import { loadAllSessions } from '@/stores/balance/balance-imports';
import { formatBalanceCsv } from '@/utils/balance/csv/format-balance-csv';
import { showToast } from '@/utils/toast';

/** Opens the share sheet with the whole balance book as a CSV file. */
export function useBalanceExport(): { exportBalance: () => void; isExporting: boolean } {
  const { t } = useTranslation();
  const language = useLanguage();
  const { files, sharing } = useAdapters();

  async function shareSessions(): Promise<void> {
    const sessions = await loadAllSessions();
    if (sessions.length === 0) return showToast('info', t('balanceCsv.nothingToExport'));
    const fileName = `rokuscope-balance-${getTokyoDate(new Date())}.csv`;
    const uri = files.writeTemporaryFile(fileName, formatBalanceCsv(sessions, language));
    await sharing.shareCsvFile(uri, t('balance.title'));
  }

  const { mutate, isPending } = useMutation({
    mutationFn: shareSessions,
    onError: () => showToast('error', t('balanceCsv.exportFailed')),
  });
  return { exportBalance: () => mutate(), isExporting: isPending };
}
