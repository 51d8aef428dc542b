import { useEffect, useState } from 'react';

import { SECOND_MS } from '@/lib/durations';

const LOCK_DURATION_MS = SECOND_MS;

/** Locks the punch controls for a second after a tap and after `controlsKey` changes, so that a double tap makes one punch. */
export function useTapLock(controlsKey: string): { isLocked: boolean; lockControls: () => void } {
  const [unlockedKey, setUnlockedKey] = useState<string | null>(controlsKey);
  const isLocked = unlockedKey !== controlsKey;

  useEffect(() => {
    if (!isLocked) {
      return undefined;
    }
    const timer = setTimeout(() => {
      setUnlockedKey(controlsKey);
    }, LOCK_DURATION_MS);
    return () => {
      clearTimeout(timer);
    };
  }, [isLocked, controlsKey]);

  return {
    isLocked,
    lockControls: () => {
      setUnlockedKey(null);
    },
  };
}
