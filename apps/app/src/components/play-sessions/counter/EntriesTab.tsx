import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, EmptyState, ListRow, type IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { useEntryLabels } from '@/hooks/play-sessions/use-entry-labels';
import { formatGames } from '@/utils/format-number';
import { joinDetails } from '@/utils/join-details';
import { listTotalGames } from '@/utils/play-sessions/entries/replay-entries';
import type { SessionEntry } from '@/utils/play-sessions/entries/session-entry';
import type { CounterTabProps } from './counter-tab';

const PAGE_SIZE = 20;

const ENTRY_ICONS: Record<SessionEntry['type'], { icon: IconName; tone: Tone }> = {
  taps: { icon: 'finger-print', tone: 'secondary' },
  step: { icon: 'add', tone: 'info' },
  totals: { icon: 'keypad', tone: 'info' },
  range: { icon: 'flag', tone: 'warning' },
  seat: { icon: 'enter', tone: 'warning' },
  current: { icon: 'keypad', tone: 'info' },
  hit: { icon: 'flash', tone: 'primary' },
};

/** Lists what the player entered, newest first. */
export function EntriesTab({ session, machine, onOpenSheet }: CounterTabProps): ReactElement {
  const { t } = useTranslation();
  const { describeEntry } = useEntryLabels(machine);
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  if (session.entries.length === 0)
    return <EmptyState icon="list" title={t('entries.emptyTitle')} message={t('entries.emptyBody')} />;

  const totalGames = listTotalGames(session);
  const rows = [...session.entries.entries()].reverse();
  return (
    <Card className="px-4 py-1">
      {rows.slice(0, rowCount).map(([entryIndex, entry]) => (
        <ListRow
          key={entryIndex}
          {...ENTRY_ICONS[entry.type]}
          title={describeEntry(entry)}
          description={joinDetails(t(`entries.${entry.type}`), formatGames(totalGames[entryIndex]))}
          onPress={() => onOpenSheet({ type: 'entry', entryIndex })}
        />
      ))}
      {rows.length > rowCount && (
        <Button
          variant="plain"
          size="small"
          label={t('entries.showEarlier')}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </Card>
  );
}
