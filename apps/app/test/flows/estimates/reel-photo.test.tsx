import { act, screen } from '@testing-library/react-native';
import { closeConsentSheet, saveAiConsent } from '@/stores/ai/ai-consent';
import { estimateCollection } from '@/stores/estimates/estimates';
import { createFakeAdapters } from '../../fake-adapters';
import { createApiError } from '../../fake-api';
import { pressButton, setOnline } from '../../interactions';
import { renderSession } from '../../render-session';

jest.mock('expo-image-manipulator', () => require('../../fake-image-manipulator'));

const COUNTS = { games: 3000, big: 12, reg: 10 };
const JUDGEMENT = { judgement: 'yes', reason: 'Bonus symbols form a line.' };
let adapters;
let handleRequest;

beforeEach(() => {
  adapters = createFakeAdapters();
  handleRequest = jest.fn(() => JUDGEMENT);
});

async function openPhotoTab(counts = COUNTS) {
  await renderSession(counts, { adapters, api: { 'POST /ai/photo': handleRequest } });
  await pressButton(/^Notes/, 'tab');
}

async function attachLibraryPhoto() {
  await pressButton('Library');
  await pressButton('Attach and judge');
}

it('shows the judgement and its reason on the estimate', async () => {
  await openPhotoTab();
  await attachLibraryPhoto();
  expect(await screen.findByText('Reach pattern: yes')).toBeOnTheScreen();
  expect(screen.getByText(JUDGEMENT.reason)).toBeOnTheScreen();
});

it('sends a shrunk camera photo', async () => {
  await openPhotoTab();
  await pressButton('Camera');
  await pressButton('Take photo');
  await pressButton('Attach and judge');
  expect(handleRequest.mock.lastCall[0].body).toEqual({
    modelId: 'my-juggler-v',
    photo: btoa('768x1024'),
    lang: 'en',
  });
});

it('sends no photo before the player confirms it', async () => {
  await openPhotoTab();
  await pressButton('Library');
  expect(handleRequest).not.toHaveBeenCalled();
});

it('leaves the setting probabilities unchanged', async () => {
  await openPhotoTab();
  await pressButton(/Setting 4\+/);
  const [{ id, probs }] = estimateCollection.listLoaded();
  await pressButton('Back');
  await attachLibraryPhoto();
  expect(estimateCollection.listLoaded()).toMatchObject([{ id, probs, reachJudgement: 'yes' }]);
});

it('keeps an earlier photo that was taken at the same counts', async () => {
  await openPhotoTab();
  await attachLibraryPhoto();
  await pressButton('Back');
  await attachLibraryPhoto();
  expect(new Set(estimateCollection.listLoaded().map(({ photoUrl }) => photoUrl)).size).toBe(2);
});

describe('after a second photo at the same counts', () => {
  beforeEach(async () => {
    await openPhotoTab();
    await attachLibraryPhoto();
    await pressButton('Back');
    handleRequest.mockReturnValue({ judgement: 'no', reason: 'An ordinary miss.' });
    await attachLibraryPhoto();
    await pressButton('Back');
  });

  it('opens the newer judgement from the estimate card', async () => {
    await pressButton(/Setting 4\+/);
    expect(screen.getByText('An ordinary miss.')).toBeOnTheScreen();
  });

  it('lists both judgements, newest first', () => {
    expect(screen.getAllByText(/^Reach pattern: /).map(({ props }) => props.children)).toEqual([
      'Reach pattern: no',
      'Reach pattern: yes',
    ]);
  });
});

it('offers the camera on an AT machine only after a tap', async () => {
  await openPhotoTab({ modelId: 'tokyo-ghoul' });
  expect(screen.queryByRole('button', { name: 'Camera' })).toBeNull();
  await pressButton(/Reach pattern check/);
  expect(screen.getByRole('button', { name: 'Camera' })).toBeOnTheScreen();
});

it('deletes the stored file with its session', async () => {
  await openPhotoTab();
  await attachLibraryPhoto();
  await pressButton('Back');
  await pressButton('Menu');
  await pressButton(/^Delete/);
  await pressButton('Delete');
  expect(adapters.files.deleteFile).toHaveBeenCalledWith(adapters.files.storeFile.mock.lastCall[1]);
});

it('keeps the photo for a retry after a failure', async () => {
  handleRequest.mockRejectedValueOnce(createApiError(504, 'ai_timeout'));
  await openPhotoTab();
  await attachLibraryPhoto();
  await pressButton('Try again');
  expect(await screen.findByText('Reach pattern: yes')).toBeOnTheScreen();
});

it('says that nothing was sent when the player does not consent to the AI', async () => {
  await openPhotoTab();
  act(() => saveAiConsent(null));
  await attachLibraryPhoto();
  act(closeConsentSheet);
  expect(await screen.findByText('The AI is off, so nothing was sent.')).toBeOnTheScreen();
});

it('disables the judgement offline', async () => {
  await openPhotoTab();
  await pressButton('Library');
  await setOnline(false);
  expect(screen.getByRole('button', { name: 'Attach and judge' })).toBeDisabled();
});

it.each([
  ['Camera', 'Camera access is off'],
  ['Library', 'Photo access is off'],
])('explains a denied %s permission and offers the settings', async (source, expected) => {
  adapters.camera.requestPermission.mockResolvedValue('denied');
  adapters.photoLibrary.pickImages.mockResolvedValue('denied');
  await openPhotoTab();
  await pressButton(source);
  expect(screen.getByText(expected)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

it('explains a failed capture', async () => {
  adapters.camera.takePhoto.mockRejectedValue(new Error('Capture failed'));
  await openPhotoTab();
  await pressButton('Camera');
  await pressButton('Take photo');
  expect(screen.getByText('The camera is not available')).toBeOnTheScreen();
});

it('asks for the game count when the counts give no estimate', async () => {
  await openPhotoTab({ games: 0, big: 1 });
  expect(screen.getByText(/so check the game count/)).toBeOnTheScreen();
});
