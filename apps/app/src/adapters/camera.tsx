import {
  useImperativeHandle,
  useSyncExternalStore,
  type ComponentType,
  type ReactElement,
  type Ref,
} from 'react';
import { AppState, StyleSheet } from 'react-native';
import { Camera, useCameraDevice, usePhotoOutput, VisionCamera } from 'react-native-vision-camera';
import { convertToFileUri } from './files';

export type CameraHandle = {
  /** Resolves to the URI of a temporary file. */
  takePhoto(): Promise<string>;
};

export type CameraPreviewProps = { ref: Ref<CameraHandle>; onReady: () => void; onError: () => void };

export type CameraAdapter = {
  requestPermission(): Promise<'granted' | 'denied'>;
  /** Fills its parent with the back camera's image while it is mounted. */
  Preview: ComponentType<CameraPreviewProps>;
};

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function DeviceCameraPreview({ ref, onReady, onError }: CameraPreviewProps): ReactElement | null {
  const device = useCameraDevice('back');
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });
  const isInForeground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== 'background',
  );

  useImperativeHandle(ref, () => ({
    takePhoto: async () => convertToFileUri((await photoOutput.capturePhotoToFile({}, {})).filePath),
  }));

  if (!device) return null;
  return (
    <Camera
      device={device}
      outputs={[photoOutput]}
      isActive={isInForeground}
      onStarted={onReady}
      onError={onError}
      enableNativeTapToFocusGesture
      style={StyleSheet.absoluteFill}
    />
  );
}

export const deviceCamera: CameraAdapter = {
  async requestPermission() {
    const isGranted =
      VisionCamera.cameraPermissionStatus === 'authorized' || (await VisionCamera.requestCameraPermission());
    return isGranted ? 'granted' : 'denied';
  },
  Preview: DeviceCameraPreview,
};
