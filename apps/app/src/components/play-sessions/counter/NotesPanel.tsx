import { countCharacters, MAX_NOTE_LENGTH } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, TextField } from '@/components/ui';
import { useOversizedNotes, type NoteName } from '@/hooks/play-sessions/use-oversized-notes';
import { updatePlaySession } from '@/stores/play-sessions/play-sessions';
import type { PlaySession } from '@/utils/play-sessions/play-session';

type NoteFieldProps = { session: PlaySession; name: NoteName };

/** Saves on every change. Text over the limit stays in the field, with an error, until it is shortened. */
function NoteField({ session, name }: NoteFieldProps): ReactElement {
  const { t } = useTranslation();
  const [oversizedNotes, setOversizedNotes] = useOversizedNotes();
  const oversizedText = oversizedNotes[name];

  function changeText(text: string): void {
    const isOversized = countCharacters(text) > MAX_NOTE_LENGTH;
    setOversizedNotes({ ...oversizedNotes, [name]: isOversized ? text : undefined });
    if (!isOversized) updatePlaySession(session.id, { [name]: text });
  }

  return (
    <TextField
      multiline
      label={t(`counter.${name}`)}
      placeholder={t(`counter.${name}Placeholder`)}
      value={oversizedText ?? session[name]}
      onChangeText={changeText}
      error={
        oversizedText &&
        t('common.textTooLong', { max: MAX_NOTE_LENGTH, length: countCharacters(oversizedText) })
      }
    />
  );
}

type NotesPanelProps = { session: PlaySession };

export function NotesPanel({ session }: NotesPanelProps): ReactElement {
  return (
    <Card>
      <NoteField session={session} name="machineNotes" />
      <NoteField session={session} name="hallNotes" />
    </Card>
  );
}
