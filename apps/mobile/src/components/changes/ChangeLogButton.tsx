import type { ChangeTarget } from '../../domain/changes/types';
import { IconButton } from '../IconButton';
import { openChangeLog } from './ChangeList';

export function ChangeLogButton({ targetType }: Pick<ChangeTarget, 'targetType'>) {
  return <IconButton icon="time-outline" label="Change log" onPress={() => openChangeLog({ targetType })} />;
}
