import { useEffect, useImperativeHandle, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { CameraAdapter, CameraPreviewProps } from '@/adapters/camera';
import { SAMPLE_REELS_URI } from './sample-reels';

function SampleReelsPreview({ ref, onReady }: CameraPreviewProps): ReactElement {
  useImperativeHandle(ref, () => ({ takePhoto: async () => SAMPLE_REELS_URI }));
  useEffect(() => onReady(), [onReady]);
  return <Image source={{ uri: SAMPLE_REELS_URI }} resizeMode="contain" style={StyleSheet.absoluteFill} />;
}

/** Shows and captures a drawing of reels in place of a camera. */
export const browserCamera: CameraAdapter = {
  requestPermission: async () => 'granted',
  Preview: SampleReelsPreview,
};
