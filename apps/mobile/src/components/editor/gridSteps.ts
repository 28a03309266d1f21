import type { Point } from '../../domain/common/geometry';
import type { IconName } from '../Icon';

/** `x` and `y` are in grid steps. */
export interface GridStep extends Point {
  label: string;
  icon: IconName;
}

export const MOVE_STEPS: GridStep[] = [
  { label: 'Left', icon: 'arrow-back', x: -1, y: 0 },
  { label: 'Up', icon: 'arrow-up', x: 0, y: -1 },
  { label: 'Down', icon: 'arrow-down', x: 0, y: 1 },
  { label: 'Right', icon: 'arrow-forward', x: 1, y: 0 },
];
