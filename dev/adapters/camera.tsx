import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

import type { CameraAdapter, CameraPreviewProps } from '@/adapters/camera';

import { useSettings } from '../simulation/stores';
import { cacheBlob, encodeJpeg } from './files';
import { drawReceiptPhoto, PHOTO_SIZE_PX } from './receipt-photo';

function FakeCameraPreview({ ref, isTorchOn, onReady }: CameraPreviewProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const reportReady = useEffectEvent(onReady);

  useEffect(() => {
    const context = canvasRef.current?.getContext('2d');
    if (context) drawReceiptPhoto(context);
    reportReady();
  }, []);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!canvasRef.current) throw new Error('takePhoto was called on an unmounted preview');
      return cacheBlob(await encodeJpeg(canvasRef.current), 'receipt.jpg').uri;
    },
  }));

  return (
    <canvas
      ref={canvasRef}
      {...PHOTO_SIZE_PX}
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: 'cover',
        filter: isTorchOn ? 'brightness(1.15)' : 'brightness(0.9)',
      }}
    />
  );
}

export const fakeCamera: CameraAdapter = {
  requestAccess: async () => useSettings.getState().cameraAccess === 'granted',
  Preview: FakeCameraPreview,
};
