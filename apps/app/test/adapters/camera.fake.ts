import { useEffect, useImperativeHandle } from 'react';

export function createFakeCamera() {
  const takePhoto = jest.fn(async () => 'file:///cache/camera-3000x4000.jpg');

  function Preview({ ref, onReady }) {
    'use no memo';
    useImperativeHandle(ref, () => ({ takePhoto }));
    useEffect(() => onReady(), [onReady]);
    return null;
  }

  return { requestPermission: jest.fn(async () => 'granted'), Preview, takePhoto };
}
