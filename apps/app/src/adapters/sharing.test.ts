import { Share } from 'react-native';
import { deviceSharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('shares a link as part of the message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await deviceSharing.shareLink('rokuscope://posts/1', 'Text');
  expect(share).toHaveBeenCalledWith({ message: 'Text\nrokuscope://posts/1' });
});
