import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { VisionCamera } from 'react-native-vision-camera';
import { deviceCamera } from './camera';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  useCameraDevice: jest.fn(() => ({ id: 'back' })),
  usePhotoOutput: jest.fn(() => ({ capturePhotoToFile: async () => ({ filePath: '/cache/photo.jpg' }) })),
  VisionCamera: { cameraPermissionStatus: 'not-determined', requestCameraPermission: jest.fn() },
}));

it.each([
  [true, 'granted'],
  [false, 'denied'],
])('maps permission result %s to %s', async (isGranted, expected) => {
  VisionCamera.requestCameraPermission.mockResolvedValue(isGranted);
  expect(await deviceCamera.requestPermission()).toBe(expected);
});

it('returns a captured photo as a file URI', async () => {
  const ref = createRef();
  render(<deviceCamera.Preview ref={ref} />);
  expect(await ref.current.takePhoto()).toBe('file:///cache/photo.jpg');
});
