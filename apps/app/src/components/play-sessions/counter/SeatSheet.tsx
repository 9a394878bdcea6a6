import type { SlotModel } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { getProgressLabel } from '@/utils/play-sessions/count-labels';
import { setEntryValues } from '@/utils/play-sessions/entries/entry-values';
import { getSeatEntry, MAX_CURRENT_GAMES, setSeatEntry } from '@/utils/play-sessions/entries/hit-log';
import { getHitTypes, hasDisplayedGames } from '@/utils/play-sessions/entries/hit-types';
import { replayEntries } from '@/utils/play-sessions/entries/replay-entries';
import { CountFormSheet, type CountSheetProps } from './CountFormSheet';

type SeatSheetProps = CountSheetProps & { model: SlotModel };

export function SeatSheet({ session, model, ...props }: SeatSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const seat = getSeatEntry(session);
  // Start counts without a hit already give the current count, which a blank field would replace with 0.
  const startGames = replayEntries({ ...session, entries: [] }).currentGames || undefined;
  // With one type of hit, a ceiling in games always equals the current count.
  const ceilings = model.ceilings.filter(
    ({ countUnit }) => countUnit !== 'games' || getHitTypes(model).length > 1,
  );
  const gamesLabel = t(hasDisplayedGames(model) ? 'hits.realGames' : 'hits.seatGames');
  return (
    <CountFormSheet
      {...props}
      title={t('hits.seat')}
      fields={[
        {
          name: 'games',
          label: gamesLabel,
          value: seat?.games ?? startGames,
          max: MAX_CURRENT_GAMES,
          isWide: true,
        },
        ...ceilings.map((ceiling) => ({
          name: ceiling.id,
          label: getProgressLabel(ceiling, language),
          value: seat?.progress[ceiling.id],
        })),
      ]}
      applyValues={(values) =>
        setSeatEntry(session, setEntryValues({ type: 'seat', games: 0, progress: {} }, values))
      }
    >
      <Text variant="caption" color="textTertiary">
        {t('hits.seatNotice')}
      </Text>
    </CountFormSheet>
  );
}
