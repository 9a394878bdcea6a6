import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { deviceSharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('shares a link as part of the message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await deviceSharing.shareLink('rokuscope://posts/1', 'Text');
  expect(share).toHaveBeenCalledWith({ message: 'Text\nrokuscope://posts/1' });
});

it("names an image's type for both platforms", async () => {
  await deviceSharing.shareImage('file:///a.png', 'Title');
  expect(shareAsync).toHaveBeenCalledWith('file:///a.png', {
    mimeType: 'image/png',
    UTI: 'public.png',
    dialogTitle: 'Title',
  });
});

it("names a CSV file's type for both platforms", async () => {
  await deviceSharing.shareCsvFile('file:///a.csv', 'Title');
  expect(shareAsync).toHaveBeenCalledWith('file:///a.csv', {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
    dialogTitle: 'Title',
  });
});
