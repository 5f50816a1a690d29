import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const CONTENT_PADDING = 16;

/** Returns the padding that keeps content clear of the home bar, which a tab bar already covers. */
export function useBottomPadding(): number {
  const { bottom } = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  return CONTENT_PADDING + (hasTabBar ? 0 : bottom);
}
