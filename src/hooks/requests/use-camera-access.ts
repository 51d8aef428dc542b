import { useEffect, useRef, useState } from 'react';

import { useAdapters } from '@/hooks/use-adapters';
import { useIsForeground } from '@/hooks/use-is-foreground';

interface CameraAccess {
  /** Null until the system has answered. */
  isGranted: boolean | null;
  openSettings: () => void;
}

/** Asks for the camera on mount, and again on the return from Settings. */
export function useCameraAccess(): CameraAccess {
  const { camera, system } = useAdapters();
  const isForeground = useIsForeground();
  const [isGranted, setIsGranted] = useState<boolean | null>(null);
  // Android's prompt backgrounds the app, so asking on every foreground would repeat the prompt.
  const shouldRequest = useRef(true);

  useEffect(() => {
    if (isForeground && shouldRequest.current) {
      shouldRequest.current = false;
      camera.requestAccess().then(setIsGranted, () => {
        setIsGranted(false);
      });
    }
  }, [camera, isForeground]);

  return {
    isGranted,
    openSettings: () => {
      shouldRequest.current = true;
      void system.openSettings();
    },
  };
}
