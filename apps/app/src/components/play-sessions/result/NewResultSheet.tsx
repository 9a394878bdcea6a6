import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getHallDefaults } from '@/stores/play-sessions/hall-defaults';
import { createResultSession } from '@/utils/balance/result-session';
import type { PlaySession } from '@/utils/play-sessions/play-session';
import { createTokyoTime, getSessionDate } from '@/utils/play-sessions/session-times';
import { showToast } from '@/utils/toast';
import { ResultSheet } from './ResultSheet';

function createBlankResult(
  date: string,
  { hallId, hallName }: Pick<PlaySession, 'hallId' | 'hallName'>,
): PlaySession {
  const { lendingRate, exchangeRate } = getHallDefaults({ hallId, machineKind: 'slot' });
  return createResultSession({
    id: randomUUID(),
    startedAt: createTokyoTime(date),
    hallId,
    hallName,
    lendingRate,
    exchangeRate,
  });
}

type NewResultSheetProps = { date: string; onClose: () => void };

export function NewResultSheet({ date, onClose }: NewResultSheetProps): ReactElement {
  const { t } = useTranslation();
  const [result, setResult] = useState(() => createBlankResult(date, { hallId: null, hallName: null }));

  function startNextResult(savedResult: PlaySession): void {
    showToast('success', t('balance.resultSaved'));
    setResult(createBlankResult(getSessionDate(savedResult), savedResult));
  }

  return <ResultSheet key={result.id} result={result} onAddAnother={startNextResult} onClose={onClose} />;
}
