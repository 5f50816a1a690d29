import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '@/common/theme';

/** Returns the padding that keeps content clear of the home bar, which a tab bar already covers. */
export function useBottomPadding(): number {
  const { bottom } = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  return SPACING.lg + (hasTabBar ? 0 : bottom);
}
