import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme, type Theme, type Tone } from '../theme';

export type TextColor = 'main' | 'secondary' | 'muted' | 'stale' | 'onAccent' | Tone;

interface TextProps extends NativeTextProps {
  variant?: keyof Theme['typography'];
  /** Defaults to `muted` for captions and labels, and to `main` otherwise. */
  color?: TextColor;
}

export const MAX_FONT_SCALE = 1.5;

export function resolveTextColor({ colors, tones }: Theme, color: TextColor): string {
  switch (color) {
    case 'main':
      return colors.text;
    case 'secondary':
      return colors.secondaryText;
    case 'muted':
      return colors.mutedText;
    case 'stale':
      return colors.staleText;
    case 'onAccent':
      return colors.onAccent;
    default:
      return tones[color].text;
  }
}

export function Text({ variant = 'body', color, style, ...props }: TextProps) {
  const theme = useTheme();
  const defaultColor = variant === 'caption' || variant === 'label' ? 'muted' : 'main';
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[theme.typography[variant], { color: resolveTextColor(theme, color ?? defaultColor) }, style]}
    />
  );
}
