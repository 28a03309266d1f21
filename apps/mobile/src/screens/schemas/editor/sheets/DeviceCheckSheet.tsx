import { useStore } from 'zustand';

import { Button } from '../../../../components/Button';
import { Chip } from '../../../../components/Chip';
import { GroupedList } from '../../../../components/list/GroupedList';
import { Icon } from '../../../../components/Icon';
import { Notice } from '../../../../components/Notice';
import { Sheet } from '../../../../components/overlay/Sheet';
import { ProgressBar } from '../../../../components/ProgressBar';
import { Row } from '../../../../components/Row';
import { Text } from '../../../../components/Text';
import { formatCount, joinDetails } from '../../../../domain/common/format';
import { describeCheckResult, type DeviceCheckResult } from '../../../../domain/schema/deviceCheck';
import type { Block } from '../../../../domain/schema/types';
import { useProjectState } from '../../../../hooks/useSession';
import type { EditorProps } from '../SchemaEditor';
import { useDeviceCheck } from './useDeviceCheck';

interface DeviceRowProps {
  block: Block;
  result: DeviceCheckResult | undefined;
  onFillIn: (block: Block) => void;
}

function DeviceRow({ block, result, onFillIn }: DeviceRowProps) {
  if (!result)
    return (
      <Row
        leading={<Icon name="ellipse-outline" color="muted" />}
        title={block.name}
        subtitle={`${block.ip}\nNot checked`}
      />
    );
  return (
    <Row
      leading={
        result.hasAnswered ? (
          <Icon name="checkmark-circle" color="success" />
        ) : (
          <Icon name="close-circle" color="error" />
        )
      }
      title={block.name}
      subtitle={`${joinDetails(block.ip, result.productName)}\n${describeCheckResult(result)}`}
      action={result.hasAnswered && <Chip label="Fill in" onPress={() => onFillIn(block)} />}
    />
  );
}

export function DeviceCheckSheet({ editor }: EditorProps) {
  const isSimulator = useProjectState((state) => state.project.useSimulator);
  const allBlocks = useStore(editor.state, (state) => state.schema.blocks);
  const results = useStore(editor.state, (state) => state.checkResults);
  const { isRunning, startCheck, cancelCheck, fillInFromDevice } = useDeviceCheck(editor);
  const rows = allBlocks.filter(({ ip }) => ip).map((block) => ({ block, result: results.get(block.ip) }));
  const ips = [...new Set(rows.map(({ block }) => block.ip))];
  if (ips.length === 0) {
    return (
      <Sheet title="Check devices" onClose={() => editor.closeSheet()}>
        <Notice
          title="No block has an IP address"
          message="Select a block and enter its IP, then check again."
        />
      </Sheet>
    );
  }
  const checkedCount = ips.filter((ip) => results.has(ip)).length;
  const answeredCount = ips.filter((ip) => results.get(ip)?.hasAnswered).length;
  const skippedCount = allBlocks.length - rows.length;
  return (
    <Sheet
      title="Check devices"
      layout="fill"
      onClose={() => editor.closeSheet()}
      footer={
        isRunning ? (
          <Button label="Cancel" onPress={cancelCheck} />
        ) : (
          <Button
            variant="primary"
            label={checkedCount > 0 ? 'Check again' : 'Start check'}
            onPress={() => startCheck(ips)}
          />
        )
      }
    >
      {isSimulator && <Notice icon="flask-outline" title="Simulator: nothing is sent" />}
      <Text role="status" variant="caption">
        {joinDetails(
          `${checkedCount} of ${ips.length} checked`,
          checkedCount > 0 && `${answeredCount} answered`,
          skippedCount > 0 && `${formatCount(skippedCount, 'block')} without IP`,
        )}
      </Text>
      {isRunning && <ProgressBar label="Checking devices" fraction={checkedCount / ips.length} />}
      <GroupedList
        data={rows}
        keyExtractor={({ block }) => block.id}
        renderRow={(row) => <DeviceRow {...row} onFillIn={fillInFromDevice} />}
      />
    </Sheet>
  );
}
