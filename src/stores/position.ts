import { create } from 'zustand';

import type { DeviceFix, LocationAdapter } from '@/adapters/location';

interface Position {
  watchCount: number;
  /** The latest fix of the running watches. It is dropped when the last watch stops. */
  fix: DeviceFix | null;
}

export const usePosition = create<Position>(() => ({ watchCount: 0, fix: null }));

/** Reads the position into `usePosition` until the returned function is called, once. */
export function watchPosition(
  location: LocationAdapter,
  onFix?: (fix: DeviceFix) => void,
): () => void {
  usePosition.setState(({ watchCount }) => ({ watchCount: watchCount + 1 }));
  const stopWatch = location.watchFixes((fix) => {
    usePosition.setState({ fix });
    onFix?.(fix);
  });
  return () => {
    stopWatch();
    usePosition.setState(({ watchCount, fix }) => ({
      watchCount: watchCount - 1,
      fix: watchCount > 1 ? fix : null,
    }));
  };
}
