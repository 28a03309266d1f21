import { Button, ButtonRow } from '../../components/Button';
import { IO_STATUS_ICONS } from '../../components/io/IoStatusIcon';
import { showMenu } from '../../components/overlay/dialogs';
import { formatCount } from '../../domain/common/format';
import { IO_STATUS_LABELS, IO_STATUSES } from '../../domain/io/types';
import { usePointActions } from './usePointActions';

interface SelectionActionsProps {
  pointIds: readonly string[];
  onDone: () => void;
}

export function SelectionActions({ pointIds, onDone }: SelectionActionsProps) {
  const { setStatus, deletePoints } = usePointActions();
  const showStatusMenu = () =>
    showMenu(
      `Status of ${formatCount(pointIds.length, 'point')}`,
      IO_STATUSES.map((status) => ({
        label: IO_STATUS_LABELS[status],
        icon: IO_STATUS_ICONS[status],
        onSelect: () => setStatus(pointIds, status).then(onDone),
      })),
    );
  const deleteSelection = async () => {
    if (await deletePoints(pointIds)) onDone();
  };
  return (
    <ButtonRow>
      <Button
        isStretched
        variant="danger"
        label="Delete"
        disabled={pointIds.length === 0}
        onPress={deleteSelection}
      />
      <Button
        isStretched
        variant="primary"
        label="Set status"
        disabled={pointIds.length === 0}
        onPress={showStatusMenu}
      />
    </ButtonRow>
  );
}
