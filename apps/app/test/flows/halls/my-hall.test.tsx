import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { HallScreen } from '@/screens/halls/HallScreen';
import { hallFavoriteCollection } from '@/stores/halls/hall-favorites';
import { hallNoteCollection } from '@/stores/halls/hall-notes';
import { createAccountApi, signIn } from '../../account-api';
import { buildFavorite, buildHall, buildNote } from '../../hall-directory';
import { advanceTime, pressButton, typeText } from '../../interactions';
import { renderApp } from '../../render-app';
import { renderScreen } from '../../render-screen';

const HALL = buildHall('a', 0);

function renderHall(records) {
  return renderScreen(HallScreen, { params: { hallId: 'a' }, api: { 'GET /halls/a': () => HALL }, records });
}

function renderNotes(...notes) {
  return renderHall({ 'guest/hall-notes': notes.map((fields) => buildNote(HALL, fields)) });
}

describe('notes', () => {
  it('shows a draw time that was typed without a colon', async () => {
    await renderHall();
    await pressButton(/Add notes/);
    await typeText('Entry draw', '930');
    await pressButton('Save');
    expect(screen.getByTestId('hall-note')).toHaveTextContent(/Entry draw09:30/);
  });

  it('names the next date that ends with a chosen digit', async () => {
    await renderHall();
    await pressButton(/Add notes/);
    await pressButton('Dates ending in 7', 'checkbox');
    await pressButton('Save');
    expect(screen.getByText('Event on Jan 27')).toBeOnTheScreen();
  });

  it('opens the data site', async () => {
    await renderNotes({ dataUrl: 'https://example.com/a' });
    await pressButton('Open the data site');
    expect(Linking.openURL).toHaveBeenLastCalledWith('https://example.com/a');
  });

  it('explains a link that is not a web URL', async () => {
    await renderHall();
    await pressButton(/Add notes/);
    await typeText('Link to its data site', 'tel:110');
    await pressButton('Save');
    expect(screen.getByText('Enter a link that starts with https://')).toBeOnTheScreen();
  });

  it('shows both versions of notes that two devices edited', async () => {
    await renderNotes({ text: 'Phone' }, { text: 'Tablet' });
    expect(await screen.findAllByTestId('hall-note')).toHaveLength(2);
  });

  it('deletes a note after a confirmation', async () => {
    await renderNotes({ text: 'Corner seats' });
    await pressButton('Edit notes');
    await pressButton('Delete notes');
    await pressButton('Delete');
    expect(screen.queryByTestId('hall-note')).toBeNull();
  });
});

it('removes a favourite that two devices added', async () => {
  await renderHall({ 'guest/hall-favorites': [buildFavorite(HALL), buildFavorite(HALL)] });
  await pressButton('Remove from favourites');
  expect(screen.getByRole('button', { name: 'Add to favourites' })).toBeOnTheScreen();
});

it.each([
  ['favourite', hallFavoriteCollection, buildFavorite(HALL)],
  ['note', hallNoteCollection, buildNote(HALL, { text: 'Corner seats' })],
])('restores a %s after sign-out and sign-in', async (_, collection, record) => {
  await renderApp({
    path: 'more',
    api: createAccountApi().api,
    records: { [`guest/${collection.options.name}`]: [record] },
  });
  await signIn();
  await pressButton(/Mika/);
  await pressButton('Sign out');
  await pressButton('Sign out');
  expect(collection.listLoaded()).toEqual([]);

  await signIn();
  await advanceTime();
  expect(collection.listLoaded()).toEqual([record]);
});
