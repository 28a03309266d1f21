import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { addBreakOpportunities } from '../domain/common/format';
import { useStyles, type Theme } from '../theme';

const TEXT_COLORS = [
  'main',
  'secondary',
  'muted',
  'stale',
  'onAccent',
  'neutral',
  'success',
  'warning',
  'error',
] as const;
export type TextColor = (typeof TEXT_COLORS)[number];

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

export function Text({ variant = 'body', color, style, children, ...props }: TextProps) {
  const styles = useStyles(createStyles);
  const defaultColor = variant === 'caption' || variant === 'label' ? 'muted' : 'main';
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[styles[variant], styles[color ?? defaultColor], style]}
    >
      {typeof children === 'string' && !props.selectable ? addBreakOpportunities(children) : children}
    </NativeText>
  );
}

const createStyles = (theme: Theme) => {
  const colorStyles = TEXT_COLORS.map((color) => [color, { color: resolveTextColor(theme, color) }]);
  return StyleSheet.create({
    ...theme.typography,
    ...(Object.fromEntries(colorStyles) as Record<TextColor, { color: string }>),
  });
};
