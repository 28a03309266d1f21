import { Icon } from '../../components/Icon';
import type { AlarmSeverity } from '../../domain/alarms/types';

const SEVERITY_ICONS = {
  info: { name: 'information-circle', color: 'neutral' },
  warning: { name: 'warning', color: 'warning' },
  fault: { name: 'alert-circle', color: 'error' },
} as const;

interface SeverityIconProps {
  severity: AlarmSeverity;
  /** Only an alarm that is known to be active has colour. */
  isActive?: boolean;
}

export function SeverityIcon({ severity, isActive }: SeverityIconProps) {
  const { name, color } = SEVERITY_ICONS[severity];
  return <Icon name={isActive ? name : `${name}-outline`} size={22} color={isActive ? color : 'muted'} />;
}
