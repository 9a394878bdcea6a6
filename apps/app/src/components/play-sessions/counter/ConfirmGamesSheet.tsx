import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui';
import { MAX_CURRENT_GAMES, recordCurrentCount } from '@/utils/play-sessions/entries/hit-log';
import { hasHitLog } from '@/utils/play-sessions/entries/hit-types';
import { recordGames } from '@/utils/play-sessions/entries/record-entries';
import { replayEntries } from '@/utils/play-sessions/entries/replay-entries';
import type { PlayCounts } from '@/utils/play-sessions/entries/session-entry';
import { getCurrentGamesLabel } from '@/utils/play-sessions/count-labels';
import { CountFormSheet, type CountSheetProps } from './CountFormSheet';

type ConfirmGamesSheetProps = CountSheetProps & { submitLabel: string };

/** Asks for the current game count if the model has a hit log and that count is known, and otherwise for the total. */
export function ConfirmGamesSheet({ session, ...props }: ConfirmGamesSheetProps): ReactElement {
  const { t } = useTranslation();
  const { slotModel, gamesLabel } = props.machine;
  const { currentGames } = replayEntries(session);
  const isCurrentCount = slotModel !== undefined && hasHitLog(slotModel) && currentGames !== undefined;
  const field = isCurrentCount
    ? { label: getCurrentGamesLabel(t, slotModel), value: currentGames, max: MAX_CURRENT_GAMES }
    : { label: gamesLabel, value: session.games };

  function applyGames(games: number): PlayCounts {
    return isCurrentCount ? recordCurrentCount(session, { games }) : recordGames(session, games);
  }

  return (
    <CountFormSheet
      {...props}
      title={t('counter.confirmGames')}
      fields={[{ ...field, name: 'games', isOptional: false }]}
      applyValues={({ games }) => applyGames(games ?? 0)}
    >
      <Text variant="bodySmall" color="textSecondary">
        {t('counter.confirmGamesHint')}
      </Text>
    </CountFormSheet>
  );
}
