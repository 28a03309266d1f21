import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '../theme';
import { resolveTextColor, type TextColor } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: TextColor;
}

/** Decorative: the enclosing control or adjacent text carries the accessible name. */
export function Icon({ name, size = 20, color = 'main' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={resolveTextColor(useTheme(), color)} />;
}
