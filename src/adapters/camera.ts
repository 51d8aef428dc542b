import type { ComponentType, Ref } from 'react';

export interface CameraHandle {
  /** Resolves to the photo's local URI. */
  takePhoto: () => Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  onReady: () => void;
  onError: () => void;
}

export interface CameraAdapter {
  /** Shows the system prompt if it has not been answered, and resolves to whether access is granted. */
  requestAccess: () => Promise<boolean>;
  /** Fills its parent. */
  Preview: ComponentType<CameraPreviewProps>;
}
