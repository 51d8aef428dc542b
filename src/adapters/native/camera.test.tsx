import { render } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { createRef } from 'react';

import type { CameraHandle } from '@/adapters/camera';
import { camera } from '@/adapters/native/camera';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: jest.fn(() => null),
}));

async function renderPreview({ isTorchOn = false } = {}) {
  const props = {
    ref: createRef<CameraHandle>(),
    isTorchOn,
    onReady: jest.fn(),
    onError: jest.fn(),
  };
  await render(<camera.Preview {...props} />);
  return { ...props, viewProps: (CameraView as unknown as jest.Mock).mock.lastCall[0] };
}

test.each([true, false])('a permission with granted=%p is reported', async (granted) => {
  (Camera.requestCameraPermissionsAsync as jest.Mock).mockResolvedValue({ granted });

  expect(await camera.requestAccess()).toBe(granted);
});

test('taking a photo resolves to its URI', async () => {
  const { ref, viewProps } = await renderPreview();
  viewProps.ref.current = { takePictureAsync: async () => ({ uri: 'file:///photo.jpg' }) };

  expect(await ref.current?.takePhoto()).toBe('file:///photo.jpg');
});

test('the torch is switched on', async () => {
  const { viewProps } = await renderPreview({ isTorchOn: true });

  expect(viewProps.enableTorch).toBe(true);
});

test('a camera that cannot start is reported', async () => {
  const { onError, viewProps } = await renderPreview();

  viewProps.onMountError({ message: 'Camera in use' });

  expect(onError).toHaveBeenCalledTimes(1);
});
