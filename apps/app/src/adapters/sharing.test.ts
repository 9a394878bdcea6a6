import { Share } from 'react-native';
import NativeFormData from 'react-native/Libraries/Network/FormData';
import { deviceSharing } from './sharing';

it('shares a link as part of the message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await deviceSharing.shareLink('rokuscope://posts/1', 'Text');
  expect(share).toHaveBeenCalledWith({ message: 'Text\nrokuscope://posts/1' });
});

it("creates a part that React Native's FormData sends as a JPEG file", async () => {
  const formData = new NativeFormData();
  formData.append('file', await deviceSharing.createUploadPart('file:///a.jpg'));
  expect(formData.getParts()).toMatchObject([
    {
      uri: 'file:///a.jpg',
      headers: {
        'content-type': 'image/jpeg',
        'content-disposition': 'form-data; name="file"; filename="photo.jpg"',
      },
    },
  ]);
});
