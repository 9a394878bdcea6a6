import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { draftCollection } from '@/stores/posts/drafts';
import { createApiError } from '../../fake-api';
import { pressButton, setOnline, typeText } from '../../interactions';
import { buildPlaySession } from '../../play-sessions';
import { buildPost, MEMBER } from '../../posts';
import { renderApp } from '../../render-app';

jest.mock('expo-image-manipulator', () => require('../../fake-image-manipulator'));

const SERVER_ERROR = createApiError(500, 'internal_error');

async function renderCompose(options) {
  const createPost = jest.fn(({ body }) => buildPost(body));
  const uploadMedia = jest.fn(() => ({ url: `/media/${uploadMedia.mock.calls.length}` }));
  const { adapters } = await renderApp({
    path: 'compose',
    user: MEMBER,
    api: { 'POST /posts': createPost, 'POST /media': uploadMedia },
    ...options,
  });
  return { ...adapters, createPost, uploadMedia };
}

async function writePost(photoCount = 0) {
  await typeText('Your post', 'Full house');
  for (let index = 0; index < photoCount; index += 1) await pressButton('Add photos');
}

it('publishes the text, the tag and the uploaded photos', async () => {
  const { createPost } = await renderCompose();
  await writePost(2);
  await pressButton('Hall status');
  await pressButton('Publish');
  expect(createPost.mock.lastCall[0].body).toMatchObject({
    text: 'Full house',
    tag: 'status',
    photos: ['/media/1', '/media/2'],
  });
});

it('stores a shrunk JPEG copy of a picked photo', async () => {
  const { files } = await renderCompose();
  await writePost(1);
  expect(files.storeFile).toHaveBeenCalledWith(
    'file:///cache/shrunk.jpeg',
    draftCollection.listLoaded()[0].photosLocal[0],
  );
});

it('removes the draft and its files after publishing', async () => {
  const { files } = await renderCompose();
  await writePost(1);
  await pressButton('Publish');
  expect(draftCollection.listLoaded()).toEqual([]);
  expect(files.deleteFile).toHaveBeenCalledWith(files.storeFile.mock.lastCall[1]);
});

it.each([
  ['1,000 emoji', '🎰'.repeat(1000), false],
  ['1,001 characters', 'あ'.repeat(1001), true],
  ['only zero-width characters', '\u200b\u200d', true],
  ['only whitespace', ' \n　', true],
])('validates %s as the server does', async (_, text, disabled) => {
  await renderCompose();
  await typeText('Your post', text);
  expect(screen.getByRole('button', { name: 'Publish', disabled })).toBeOnTheScreen();
});

it('offers no fifth photo', async () => {
  await renderCompose();
  await writePost(4);
  expect(screen.queryByLabelText('Add photos')).toBeNull();
});

it('links to Settings when photo access is denied', async () => {
  (await renderCompose()).photoLibrary.pickImages.mockResolvedValue('denied');
  await pressButton('Add photos');
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

it('shows the upload progress', async () => {
  const { uploadMedia } = await renderCompose();
  uploadMedia.mockReturnValueOnce({ url: '/media/1' }).mockReturnValueOnce(new Promise(() => {}));
  await writePost(2);
  await pressButton('Publish');
  expect(screen.getByText('Uploading photos 50%')).toBeOnTheScreen();
});

it('saves a draft instead of sending while offline', async () => {
  const { createPost } = await renderCompose();
  await setOnline(false);
  await writePost();
  await pressButton('Publish');
  expect(await screen.findByText('Saved as draft')).toBeOnTheScreen();
  expect(createPost).not.toHaveBeenCalled();
});

it.each([
  ['its author', MEMBER, 'Full house'],
  ['no other member', { id: 'other' }, 'No drafts'],
])('lists a draft after a restart for %s', async (_, user, expectedText) => {
  await renderCompose();
  await writePost();
  screen.unmount();
  await AsyncStorage.removeItem(`device/account/${MEMBER.id}`);
  await renderApp({ path: 'drafts', user });
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('keeps no draft that was emptied', async () => {
  await renderCompose();
  await writePost();
  await typeText('Your post', '');
  await pressButton('Back');
  expect(draftCollection.listLoaded()).toEqual([]);
});

it('resumes after a failed upload without repeating a finished one', async () => {
  const { createPost, uploadMedia } = await renderCompose();
  uploadMedia.mockReturnValueOnce({ url: '/media/1' }).mockRejectedValueOnce(SERVER_ERROR);
  await writePost(2);
  await pressButton('Publish');
  await pressButton('Publish');
  expect(createPost.mock.calls.map(([{ body }]) => body.photos)).toEqual([['/media/1', '/media/3']]);
});

it('repeats the same request after a lost response', async () => {
  const { createPost } = await renderCompose();
  createPost.mockRejectedValueOnce(SERVER_ERROR);
  await writePost(1);
  await pressButton('Publish');
  await pressButton('Publish');
  expect(createPost.mock.calls[1][0].body).toEqual(createPost.mock.calls[0][0].body);
});

it('uploads again when an upload has expired', async () => {
  const { createPost } = await renderCompose();
  createPost.mockRejectedValueOnce(createApiError(422, 'photo_unavailable'));
  await writePost(1);
  await pressButton('Publish');
  expect(createPost.mock.lastCall[0].body.photos).toEqual(['/media/2']);
});

it('names a blocked word', async () => {
  (await renderCompose()).createPost.mockRejectedValue(createApiError(422, 'blocked_word', { word: 'kys' }));
  await writePost();
  await pressButton('Publish');
  expect(screen.getByText(/“kys” is not allowed here/)).toBeOnTheScreen();
});

it('explains the daily limit', async () => {
  (await renderCompose()).createPost.mockRejectedValue(createApiError(429, 'post_limit_reached'));
  await writePost();
  await pressButton('Publish');
  expect(screen.getByText(/today’s posting limit/)).toBeOnTheScreen();
});

it("posts a session's result from its menu", async () => {
  const counts = { games: 3000, big: 12, reg: 10 };
  const session = buildPlaySession(counts);
  const { createPost } = await renderCompose({
    path: `sessions/${session.id}`,
    records: { [`${MEMBER.id}/play-sessions`]: [session] },
  });
  await pressButton('Menu');
  await pressButton('Post to the feed');
  await writePost();
  await pressButton('Publish');
  expect(createPost.mock.lastCall[0].body).toMatchObject({
    modelId: 'my-juggler-v',
    playReport: { ...counts, basis: 'default' },
  });
});

it('says that a draft with only photos needs text', async () => {
  await renderCompose();
  await writePost(1);
  await typeText('Your post', '');
  expect(screen.getByText('Add a few words to publish')).toBeOnTheScreen();
});
