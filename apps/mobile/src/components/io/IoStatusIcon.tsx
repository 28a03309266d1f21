import { IO_STATUS_LABELS, type IoStatus } from '../../domain/io/types';
import type { Tone } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Pill } from '../Pill';

export const IO_STATUS_ICONS: Record<IoStatus, IconName> = {
  checked: 'checkmark-circle',
  open: 'ellipse-outline',
  na: 'remove-circle-outline',
  problem: 'alert-circle',
};

const STATUS_TONES: Record<IoStatus, Tone> = {
  checked: 'success',
  open: 'neutral',
  na: 'neutral',
  problem: 'error',
};

interface IoStatusProps {
  status: IoStatus;
}

export function IoStatusIcon({ status }: IoStatusProps) {
  return <Icon name={IO_STATUS_ICONS[status]} size={22} color={STATUS_TONES[status]} />;
}

export function IoStatusPill({ status }: IoStatusProps) {
  return <Pill label={IO_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}
