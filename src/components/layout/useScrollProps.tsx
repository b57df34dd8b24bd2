import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, useState} from 'react';
import {RefreshControl, type ScrollViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing, type ColorName} from '../../constants/theme';
import {useAccountActions} from '../../hooks/useAccount';
import {useAppTheme} from '../../hooks/useAppTheme';

/** Returns the padding that keeps content clear of the home bar. A tab bar already does that. */
export function useBottomPadding(): number {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return spacing.lg + (hasTabBar ? 0 : insets.bottom);
}

/** Returns the scroll view props of a signed-in screen: pull to refresh and keyboard behaviour. */
export function useScrollProps(spinnerColor: ColorName = 'primary'): ScrollViewProps {
  const {colors} = useAppTheme();
  const {synchronise} = useAccountActions();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshAccount(): Promise<void> {
    setIsRefreshing(true);
    await synchronise();
    setIsRefreshing(false);
  }

  return {
    keyboardShouldPersistTaps: 'handled',
    // Lets a keyboard scroll a screen that has no controls.
    tabIndex: 0,
    refreshControl: (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refreshAccount}
        tintColor={colors[spinnerColor]}
        colors={[colors.brand]}
      />
    ),
  };
}
