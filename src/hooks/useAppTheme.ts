import {useColorScheme} from 'react-native';
import {DARK_THEME, LIGHT_THEME, type AppTheme} from '../constants/theme';

export function useAppTheme(): AppTheme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}
