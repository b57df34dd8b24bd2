import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../../constants/theme';

/** Returns the padding that keeps content clear of the home bar. A tab bar already does that. */
export function useBottomPadding(): number {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return spacing.lg + (hasTabBar ? 0 : insets.bottom);
}
