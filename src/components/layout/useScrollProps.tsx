import {useState} from 'react';
import {RefreshControl, type ScrollViewProps} from 'react-native';
import {type ColorName} from '../../constants/theme';
import {useAccountActions} from '../../hooks/useAccount';
import {useAppTheme} from '../../hooks/useAppTheme';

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
