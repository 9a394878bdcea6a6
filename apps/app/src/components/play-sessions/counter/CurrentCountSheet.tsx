import type { SlotModel } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GlossaryTerm } from '@/components/glossary/GlossaryTerm';
import { useLanguage } from '@/hooks/use-language';
import { getCurrentGamesLabel, getProgressLabel } from '@/utils/play-sessions/count-labels';
import type { EntryValues } from '@/utils/play-sessions/entries/entry-values';
import { MAX_CURRENT_GAMES, recordCurrentCount } from '@/utils/play-sessions/entries/hit-log';
import { replayEntries } from '@/utils/play-sessions/entries/replay-entries';
import { filterValues, type PlayCounts } from '@/utils/play-sessions/entries/session-entry';
import { getSessionCeilings } from '@/utils/play-sessions/session-ceilings';
import { CountFormSheet, type CountField, type CountSheetProps } from './CountFormSheet';

type CurrentCountSheetProps = CountSheetProps & { model: SlotModel };

/** Takes the current game count, and the count towards each ceiling that does not follow from it. */
export function CurrentCountSheet({ session, model, ...props }: CurrentCountSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { currentGames } = replayEntries(session);
  const fields: CountField[] = [
    {
      name: 'games',
      label: getCurrentGamesLabel(t, model),
      value: currentGames,
      max: MAX_CURRENT_GAMES,
      isWide: true,
    },
    ...getSessionCeilings(session, model)
      .filter(({ ceiling }) => ceiling.countUnit !== 'games')
      .map(({ ceiling, distance }) => ({
        name: ceiling.id,
        label: getProgressLabel(ceiling, language),
        value: distance?.count,
      })),
  ];

  function applyValues(values: EntryValues): PlayCounts {
    const changedValues = filterValues(values, (name, value) =>
      fields.some((field) => field.name === name && field.value !== value),
    );
    return recordCurrentCount(session, changedValues);
  }

  return (
    <CountFormSheet {...props} title={t('counter.confirmGames')} fields={fields} applyValues={applyValues}>
      {model.ceilings.length > 0 && <GlossaryTerm term="ceiling" />}
    </CountFormSheet>
  );
}
