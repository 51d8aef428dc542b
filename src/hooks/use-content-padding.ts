import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const GUTTER = 20;

type ContentPadding = Record<
  'paddingTop' | 'paddingLeft' | 'paddingRight' | 'paddingBottom',
  number
>;

/** Returns the padding that keeps scrolling content clear of the tab bar or the home indicator. */
export function useContentPadding(): ContentPadding {
  const insets = useSafeAreaInsets();
  const coveredHeight = use(BottomTabBarHeightContext) ?? insets.bottom;
  return {
    paddingTop: 4,
    paddingLeft: GUTTER,
    paddingRight: GUTTER,
    paddingBottom: coveredHeight + 16,
  };
}
