import { Camera, CameraView } from 'expo-camera';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraAdapter, CameraPreviewProps } from '@/adapters/camera';

function CameraPreview({ ref, isTorchOn, onReady, onError }: CameraPreviewProps): ReactElement {
  const viewRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!viewRef.current) throw new Error('takePhoto was called after the preview unmounted');
      const photo = await viewRef.current.takePictureAsync({ quality: 0.9, exif: false });
      return photo.uri;
    },
  }));

  return (
    <CameraView
      ref={viewRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export const camera: CameraAdapter = {
  requestAccess: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  Preview: CameraPreview,
};
