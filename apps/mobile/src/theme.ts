import { createContext, use } from 'react';
import type { TextStyle } from 'react-native';

import type { Settings } from './domain/settings/types';

export const TOUCH_TARGET = 48;
export const TABLET_MIN_WIDTH = 700;
export const SIDEBAR_WIDTH = 312;
export const CONTENT_MAX_WIDTH = 760;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;
export const radius = { sm: 8, md: 12, lg: 16, sheet: 24, pill: 999 } as const;

export type ColorScheme = 'light' | 'dark';
export type Tone = 'neutral' | 'success' | 'warning' | 'error';

/** Appends an alpha channel to a `#RRGGBB` colour. */
export function applyAlpha(color: string, alpha: number): string {
  return (
    color +
    Math.round(alpha * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

/** `solid` is for shapes; `text` reaches a contrast of 4.5:1 on `fill` over every surface. */
function createTone(solid: string, text: string, fill = applyAlpha(solid, 0.12)) {
  return { solid, text, fill, border: applyAlpha(solid, 0.32) };
}

const PALETTES = {
  dark: {
    colors: {
      screen: '#000000',
      bar: '#0C0D10',
      card: '#1B1D21',
      input: '#23262B',
      sheet: '#0E1116',
      hairline: applyAlpha('#FFFFFF', 0.12),
      border: applyAlpha('#FFFFFF', 0.18),
      selection: applyAlpha('#FFFFFF', 0.08),
      backdrop: applyAlpha('#000000', 0.62),
      text: '#F3F4F8',
      secondaryText: '#D0D5DF',
      mutedText: applyAlpha('#E8ECF4', 0.74),
      staleText: '#9499A3',
      inactive: '#5B6270',
      accent: '#B5BDCC',
      onAccent: '#000000',
    },
    tones: {
      neutral: createTone('#B5BDCC', '#D0D5DF'),
      success: createTone('#34C759', '#4AD66D'),
      warning: createTone('#F7D27E', '#F7D27E'),
      error: createTone('#EF4444', '#FF8585'),
    },
    series: ['#6CB2FF', '#F0A35E', '#4AD66D', '#E58FE0', '#5FD4D0', '#F7D27E', '#FF8585', '#B5BDCC'],
  },
  light: {
    colors: {
      screen: '#DDE7F0',
      bar: '#D2DCE7',
      card: '#F3F7FB',
      input: '#EAF0F6',
      sheet: '#F6F9FC',
      hairline: applyAlpha('#2C3E58', 0.16),
      border: applyAlpha('#2C3E58', 0.22),
      selection: applyAlpha('#2C3E58', 0.08),
      backdrop: applyAlpha('#0F1F36', 0.36),
      text: '#102030',
      secondaryText: '#203A55',
      mutedText: applyAlpha('#2C3E58', 0.86),
      staleText: '#58626E',
      inactive: '#A5B1C0',
      accent: '#384F6A',
      onAccent: '#FFFFFF',
    },
    tones: {
      neutral: createTone('#384F6A', '#203A55'),
      success: createTone('#0E9F6E', '#056042', '#DDF1EA'),
      warning: createTone('#C56A12', '#834306', '#F8EDDF'),
      error: createTone('#D92D20', '#A61B11', '#F8E4E3'),
    },
    series: ['#1763C6', '#B85C08', '#087F57', '#A1339B', '#077A82', '#7A6400', '#C4281C', '#384F6A'],
  },
};

const MONOSPACE_FAMILIES = {
  '400': 'JetBrainsMonoRegular',
  '600': 'JetBrainsMonoSemiBold',
  '700': 'JetBrainsMonoBold',
} as const;

function createTypography(font: Settings['font']) {
  const createTextStyle = (
    fontSize: number,
    lineHeight: number,
    weight: keyof typeof MONOSPACE_FAMILIES,
  ): TextStyle => ({
    fontSize,
    lineHeight,
    // The native default. In a browser, a long word would otherwise overflow its row.
    minWidth: 0,
    ...(font === 'monospace'
      ? { fontFamily: MONOSPACE_FAMILIES[weight] }
      : { fontWeight: weight, fontVariant: ['tabular-nums'] }),
  });
  return {
    title: createTextStyle(24, 32, '700'),
    sheetTitle: createTextStyle(18, 24, '700'),
    header: createTextStyle(17, 22, '700'),
    headline: createTextStyle(15, 20, '600'),
    body: createTextStyle(14, 20, '400'),
    bodyStrong: createTextStyle(14, 20, '600'),
    caption: createTextStyle(12, 17, '400'),
    captionStrong: createTextStyle(12, 17, '600'),
    label: { ...createTextStyle(10, 14, '700'), textTransform: 'uppercase', letterSpacing: 0.5 } as TextStyle,
  };
}

export function createTheme(colorScheme: ColorScheme, font: Settings['font']) {
  return { colorScheme, ...PALETTES[colorScheme], typography: createTypography(font) };
}

export type Theme = ReturnType<typeof createTheme>;

/** The tint alone is close to the colour of the light screen, so a selected row also has a bar at its edge. */
export function createSelectedRowStyle(colors: Theme['colors']) {
  return { backgroundColor: colors.selection, boxShadow: `inset 3px 0 0 ${colors.accent}` };
}

export const ThemeContext = createContext(createTheme('dark', 'monospace'));

export function useTheme(): Theme {
  return use(ThemeContext);
}

const styleCache = new WeakMap<object, { theme: Theme; styles: unknown }>();

function getCachedStyles<T>(createStyles: (theme: Theme) => T, theme: Theme): T {
  const cached = styleCache.get(createStyles);
  if (cached?.theme === theme) return cached.styles as T;
  const styles = createStyles(theme);
  styleCache.set(createStyles, { theme, styles });
  return styles;
}

/** Evaluates a file's style factory once per theme, not once per component instance. */
export function useStyles<T>(createStyles: (theme: Theme) => T): T {
  return getCachedStyles(createStyles, useTheme());
}
