import {DarkTheme, DefaultTheme, type Theme as NavigationTheme} from '@react-navigation/native';
import type {TextStyle} from 'react-native';
import {MD3DarkTheme, MD3LightTheme, type MD3Theme} from 'react-native-paper';

const SHARED_COLORS = {
  onHero: '#FFFFFF',
  onHeroSecondary: '#B5C9BF',
  onHeroPositive: '#6EE7B7',
  onHeroNegative: '#FFB4AB',
  heroTile: 'rgba(255, 255, 255, 0.09)',
  heroTrack: 'rgba(255, 255, 255, 0.18)',
  brand: '#098653',
  brandAccent: '#F5C261',
  brandShade: '#18382C',
  backdrop: 'rgba(6, 16, 12, 0.55)',
};

const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#F5F7F6',
  surface: '#FFFFFF',
  surfaceMuted: '#EEF2F0',
  hero: '#18382C',
  text: '#18382C',
  textSecondary: '#52675E',
  border: '#DCE7E0',
  neutral: '#9DB3A8',
  primary: '#098653',
  onPrimary: '#FFFFFF',
  positive: '#077347',
  positiveContainer: '#E3F4EC',
  negative: '#C62828',
  negativeContainer: '#FDECEC',
  warning: '#8A5A00',
  warningContainer: '#FEF3D7',
  chartSeriesSecondary: '#2563EB',
  /** Apple's guidelines allow only black or white for its sign-in button. */
  platformButton: '#000000',
  onPlatformButton: '#FFFFFF',
};

type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  ...SHARED_COLORS,
  background: '#0C1512',
  surface: '#15221D',
  surfaceMuted: '#1D2D26',
  hero: '#12291F',
  text: '#EAF3EE',
  textSecondary: '#9DB3A8',
  border: '#263830',
  neutral: '#52675E',
  primary: '#3DD598',
  onPrimary: '#06261A',
  positive: '#3DD598',
  positiveContainer: '#14372A',
  negative: '#FF8A80',
  negativeContainer: '#3A1D1C',
  warning: '#F5C261',
  warningContainer: '#3A2E12',
  chartSeriesSecondary: '#8AB4FF',
  platformButton: '#FFFFFF',
  onPlatformButton: '#000000',
};

export type Tone = 'neutral' | 'positive' | 'warning' | 'negative';

export const TONE_COLORS: Record<Tone, {foreground: ColorName; container: ColorName}> = {
  neutral: {foreground: 'textSecondary', container: 'surfaceMuted'},
  positive: {foreground: 'positive', container: 'positiveContainer'},
  warning: {foreground: 'warning', container: 'warningContainer'},
  negative: {foreground: 'negative', container: 'negativeContainer'},
};

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;
export const radii = {pill: 10, button: 12, input: 14, card: 18, sheet: 28, round: 999} as const;
export const MIN_TOUCH_SIZE = 44;

export const typography = {
  caption: {fontSize: 12, lineHeight: 16, fontWeight: '400'},
  captionStrong: {fontSize: 12, lineHeight: 16, fontWeight: '600'},
  body: {fontSize: 14, lineHeight: 20, fontWeight: '400'},
  bodyStrong: {fontSize: 14, lineHeight: 20, fontWeight: '600'},
  bodyLarge: {fontSize: 16, lineHeight: 22, fontWeight: '400'},
  subtitle: {fontSize: 16, lineHeight: 22, fontWeight: '600'},
  title: {fontSize: 20, lineHeight: 26, fontWeight: '700'},
  headline: {fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.4},
  display: {fontSize: 38, lineHeight: 44, fontWeight: '700', letterSpacing: -0.8},
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export interface AppTheme {
  isDark: boolean;
  colors: Colors;
  paperTheme: MD3Theme;
  navigationTheme: NavigationTheme;
}

function createTheme(
  colors: Colors,
  paperBase: MD3Theme,
  navigationBase: NavigationTheme,
): AppTheme {
  const {background, backdrop, border, primary, onPrimary, surface, text} = colors;
  return {
    isDark: paperBase.dark,
    colors,
    paperTheme: {
      ...paperBase,
      colors: {
        ...paperBase.colors,
        background,
        backdrop,
        primary,
        onPrimary,
        surface,
        onSurface: text,
        onSurfaceVariant: colors.textSecondary,
        surfaceVariant: colors.surfaceMuted,

        outline: border,
        outlineVariant: border,
        error: colors.negative,
        elevation: {...paperBase.colors.elevation, level3: surface},
      },
    },
    navigationTheme: {
      ...navigationBase,
      colors: {
        background,
        border,
        text,
        card: surface,
        primary: colors.positive,
        notification: colors.negative,
      },
    },
  };
}

export const LIGHT_THEME = createTheme(LIGHT_COLORS, MD3LightTheme, DefaultTheme);
export const DARK_THEME = createTheme(DARK_COLORS, MD3DarkTheme, DarkTheme);
