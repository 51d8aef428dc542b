import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useLocationAccess } from '@/hooks/clock/use-location-access';
import { useAdapters } from '@/hooks/use-adapters';
import { useIsForeground } from '@/hooks/use-is-foreground';
import type { LocalShift } from '@/lib/clock/local-shifts';
import { canReadLocation } from '@/lib/clock/location-access';
import { MINUTE_MS } from '@/lib/durations';
import { watchPosition } from '@/stores/position';

const CHECK_DURATION_MS = MINUTE_MS;

/**
 * Reads the position while the screen is visible and the worker is on the clock or is checking
 * their position. Returns the function that starts a check.
 */
export function usePositionWatch(runningShift: LocalShift | null): () => void {
  const { location } = useAdapters();
  const { access } = useLocationAccess();
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;
  const shiftState = runningShift?.state ?? 'closed';
  const [checkShiftState, setCheckShiftState] = useState<LocalShift['state'] | null>(null);
  const isChecking = checkShiftState !== null;

  // A check ends with a punch or when the screen is left, and does not resume.
  if (isChecking && (!isVisible || checkShiftState !== shiftState)) {
    setCheckShiftState(null);
  }

  useEffect(() => {
    if (!isChecking) {
      return undefined;
    }
    const timer = setTimeout(() => {
      setCheckShiftState(null);
    }, CHECK_DURATION_MS);
    return () => {
      clearTimeout(timer);
    };
  }, [isChecking]);

  const isWatching = isVisible && canReadLocation(access) && (shiftState === 'open' || isChecking);
  useEffect(() => (isWatching ? watchPosition(location) : undefined), [isWatching, location]);

  return () => {
    setCheckShiftState(shiftState);
  };
}
