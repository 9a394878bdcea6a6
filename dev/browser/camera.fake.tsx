import { useEffect, useImperativeHandle, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { CameraAdapter, CameraPreviewProps } from '@/adapters/camera';
import { SAMPLE_REELS_URI } from './sample-reels';

declare global {
  /** Set by a test to deny the permission or to fail the preview. */
  var cameraFault: 'denied' | 'failed' | undefined;
}

function SampleReelsPreview({ ref, onReady, onError }: CameraPreviewProps): ReactElement {
  useImperativeHandle(ref, () => ({ takePhoto: async () => SAMPLE_REELS_URI }));
  useEffect(() => (globalThis.cameraFault === 'failed' ? onError() : onReady()), [onReady, onError]);
  return <Image source={{ uri: SAMPLE_REELS_URI }} resizeMode="contain" style={StyleSheet.absoluteFill} />;
}

/** Shows and captures a drawing of reels in place of a camera. */
export const browserCamera: CameraAdapter = {
  requestPermission: async () => (globalThis.cameraFault === 'denied' ? 'denied' : 'granted'),
  Preview: SampleReelsPreview,
};
