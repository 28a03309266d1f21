import Ionicons from '@expo/vector-icons/Ionicons';

import type { AlarmSeverity } from '../../domain/alarms/types';
import { useTheme } from '../../theme';

const SEVERITY_ICONS = {
  info: { name: 'information-circle', tone: 'neutral' },
  warning: { name: 'warning', tone: 'warning' },
  fault: { name: 'alert-circle', tone: 'error' },
} as const;

interface SeverityIconProps {
  severity: AlarmSeverity;
  /** Only an alarm that is known to be active has colour. */
  isActive?: boolean;
}

/** Uses the solid status colours, because their text shades are hard to tell apart in the light theme. */
export function SeverityIcon({ severity, isActive }: SeverityIconProps) {
  const { colors, tones } = useTheme();
  const { name, tone } = SEVERITY_ICONS[severity];
  return (
    <Ionicons
      aria-hidden
      name={isActive ? name : `${name}-outline`}
      size={22}
      color={isActive ? tones[tone].solid : colors.mutedText}
    />
  );
}
