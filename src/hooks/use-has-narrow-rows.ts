import { useWindowDimensions } from 'react-native';

import { useIsLargeText } from '@/hooks/use-is-large-text';

const MIN_REGULAR_WINDOW_WIDTH = 360;

/** Returns whether a row is too narrow for its text between a tile and a chip. */
export function useHasNarrowRows(): boolean {
  const isLargeText = useIsLargeText();
  return useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH || isLargeText;
}
