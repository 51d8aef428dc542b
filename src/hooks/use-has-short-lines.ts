import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 200;

/** Returns whether a line holds so few letters that decoration beside it would split its words. */
export function useHasShortLines(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
