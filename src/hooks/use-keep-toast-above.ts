import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useToastClearance } from '@/stores/toast-clearance';

/** Keeps toasts off the bottom `height` points of the calling screen while it is focused. */
export function useKeepToastAbove(height: number): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    useToastClearance.setState({ height });
    return () => {
      useToastClearance.setState({ height: 0 });
    };
  }, [isFocused, height]);
}
