import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEntryLabels } from '@/hooks/play-sessions/use-entry-labels';
import {
  getEntryValues,
  setEntryValues,
  type NumericEntry,
} from '@/utils/play-sessions/entries/entry-values';
import { replaceEntry } from '@/utils/play-sessions/entries/set-entries';
import { CountFormSheet, type CountSheetProps } from './CountFormSheet';

type EntryEditSheetProps = CountSheetProps & { entry: NumericEntry; entryIndex: number };

export function EntryEditSheet({ session, entry, entryIndex, ...props }: EntryEditSheetProps): ReactElement {
  const { t } = useTranslation();
  const { getFieldLabel } = useEntryLabels(props.machine);
  return (
    <CountFormSheet
      {...props}
      title={t(`entries.${entry.type}`)}
      fields={Object.entries(getEntryValues(entry)).map(([name, value]) => ({
        name,
        value,
        label: getFieldLabel(entry, name),
      }))}
      applyValues={(values) => replaceEntry(session, entryIndex, setEntryValues(entry, values))}
      removal={{ label: t('common.delete'), applyRemoval: () => replaceEntry(session, entryIndex) }}
    />
  );
}
