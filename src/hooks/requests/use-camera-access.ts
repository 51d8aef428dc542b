import { useEffect, useState } from 'react';

import { useAdapters } from '@/hooks/use-adapters';
import { useIsForeground } from '@/hooks/use-is-foreground';

/** Asks for the camera, and checks again on the return from Settings. Null until it is known. */
export function useCameraAccess(): boolean | null {
  const { camera } = useAdapters();
  const isForeground = useIsForeground();
  const [isGranted, setIsGranted] = useState<boolean | null>(null);

  useEffect(() => {
    if (isForeground) {
      camera.requestAccess().then(setIsGranted, () => {
        setIsGranted(false);
      });
    }
  }, [camera, isForeground]);

  return isGranted;
}
