import { useEffect, useState } from 'react';

import { confirmAction, runAction, showMessage } from '../../../../components/overlay/dialogs';
import { runTask } from '../../../../components/overlay/runTask';
import { requestDeviceProbe } from '../../../../components/actions/requestDeviceProbe';
import { extractDeviceFields, type DeviceCheckResult } from '../../../../domain/schema/deviceCheck';
import { listBlockChanges, updateBlock } from '../../../../domain/schema/edits/updateItems';
import type { Block } from '../../../../domain/schema/types';
import { useRuntime } from '../../../../hooks/useRuntime';
import { useProjectState } from '../../../../hooks/useSession';
import { checkDevices, getDeviceAddress } from '../../../../controller/checkDevices';
import type { SchemaEditor } from '../SchemaEditor';

/** A running check ends when the calling component unmounts. */
export function useDeviceCheck(editor: SchemaEditor) {
  const runtime = useRuntime();
  const project = useProjectState((state) => state.project);
  const [runningCheck, setRunningCheck] = useState<AbortController>();
  useEffect(() => () => runningCheck?.abort(), [runningCheck]);

  const startCheck = async (ips: readonly string[]) => {
    const probe = await requestDeviceProbe(runtime, project);
    if (!probe) return;
    const check = new AbortController();
    setRunningCheck(check);
    editor.state.setState({ checkResults: new Map() });
    const onResult = (ip: string, result: DeviceCheckResult) =>
      editor.state.setState(({ checkResults }) => ({ checkResults: new Map(checkResults).set(ip, result) }));
    await runAction('The check failed', () =>
      checkDevices({ probe, project, ips, signal: check.signal, onResult }),
    );
    setRunningCheck((current) => (current === check ? undefined : current));
  };

  const fillInFromDevice = async (block: Block) => {
    const probe = await requestDeviceProbe(runtime, project);
    if (!probe) return;
    const status = await runTask(
      { title: `Reading ${block.ip}`, failureTitle: `${block.name} did not give its network settings` },
      async (monitor) => {
        const networkStatus = await probe.readNetworkStatus(getDeviceAddress(project, block.ip));
        await monitor.reportProgress(1);
        return networkStatus;
      },
    );
    if (!status) return;
    const fields = extractDeviceFields(block, status);
    const changes = listBlockChanges(block, fields);
    if (changes.length === 0) {
      const hasFields = Object.keys(fields).length > 0;
      await showMessage(
        'Nothing to fill in',
        hasFields
          ? `${block.name} already has what the device reports.`
          : 'The device reports no hostname, subnet, gateway or MAC.',
      );
      return;
    }
    const isConfirmed = await confirmAction({
      title: `Fill in ${block.name} from the ${project.useSimulator ? 'simulated ' : ''}device?`,
      message: changes.join('\n'),
      confirmLabel: 'Fill in',
    });
    if (isConfirmed) editor.applyEdit((schema) => updateBlock(schema, block.id, fields));
  };

  return {
    isRunning: runningCheck !== undefined,
    startCheck,
    cancelCheck: () => setRunningCheck(undefined),
    fillInFromDevice,
  };
}
