import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { HallNote } from '@/api/generated/client';
import { Card, ListRow } from '@/components/ui';
import { useRecords } from '@/hooks/use-records';
import { hallNoteCollection } from '@/stores/halls/hall-notes';
import type { HallReference } from '@/utils/halls/hall-reference';
import { HallNoteCard } from './HallNoteCard';
import { HallNoteSheet } from './HallNoteSheet';

function createEmptyNote({ id: hallId, name: hallName }: HallReference): HallNote {
  return {
    id: randomUUID(),
    hallId,
    hallName,
    eventDayDigits: [],
    otherEventDays: '',
    lotteryTime: null,
    rates: '',
    dataUrl: null,
    text: '',
  };
}

type HallNotesProps = { hall: HallReference };

export function HallNotes({ hall }: HallNotesProps): ReactElement {
  const { t } = useTranslation();
  const notes = useRecords(hallNoteCollection).filter(({ hallId }) => hallId === hall.id);
  const [openNote, setOpenNote] = useState<HallNote>();
  return (
    <>
      {notes.map((note) => (
        <HallNoteCard key={note.id} note={note} onEdit={() => setOpenNote(note)} />
      ))}
      {notes.length === 0 && (
        <Card className="px-4 py-1">
          <ListRow
            icon="create"
            tone="warning"
            title={t('myHall.addNote')}
            description={t('myHall.noteHint')}
            onPress={() => setOpenNote(createEmptyNote(hall))}
          />
        </Card>
      )}
      {openNote && (
        <HallNoteSheet
          note={openNote}
          isStored={notes.some(({ id }) => id === openNote.id)}
          onClose={() => setOpenNote(undefined)}
        />
      )}
    </>
  );
}
