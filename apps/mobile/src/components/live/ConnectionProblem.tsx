import { useState } from 'react';

import { isAwaitingControllerAcceptance, type ConnectionTarget } from '../../controller/ControllerConnection';
import { createDeviceProbe } from '../../controller/ethernetIp';
import { useConnectionState } from '../../hooks/useConnection';
import { useRuntime } from '../../hooks/useRuntime';
import { useProjectState, useSession } from '../../hooks/useSession';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { runAction, showMenu, showMessage } from '../overlay/dialogs';
import { describeConnectionError } from './connectionText';

interface ConnectionProblemProps {
  onSelectSlot: (slot: number) => void;
  onAcceptController: () => void;
}

/** Explains a failed connection or an unexpected controller, and offers the remedy. */
export function ConnectionProblem({ onSelectSlot, onAcceptController }: ConnectionProblemProps) {
  const { accessPolicy } = useRuntime();
  const { connection } = useSession();
  const state = useConnectionState();
  const expectedSerial = useProjectState(({ project }) => project.controllerSerial);
  const [isScanning, setIsScanning] = useState(false);
  const { error, target, identity } = state;

  const findSlot = async (address: ConnectionTarget) => {
    setIsScanning(true);
    const controllers = await runAction('The rack could not be searched', () =>
      createDeviceProbe(accessPolicy.getSocketFactory()).findControllerSlots(address),
    );
    setIsScanning(false);
    if (!controllers) return;
    if (controllers.length === 0)
      return showMessage(
        'No controller found',
        `No slot from 0 to 16 at ${address.ip} holds a controller. Check the address.`,
      );
    showMenu(
      'Controllers in this rack',
      controllers.map(({ slot, identity: { productName } }) => ({
        label: `Slot ${slot}`,
        description: productName,
        icon: 'hardware-chip-outline',
        onSelect: () => onSelectSlot(slot),
      })),
    );
  };

  if (isAwaitingControllerAcceptance(state)) {
    return (
      <Notice
        tone="warning"
        title="A different controller answered"
        message={`This project belongs to serial ${expectedSerial}, but ${target?.ip} is ${identity?.productName} with serial ${identity?.serial}. Live values, faults, logs and writes are paused.`}
      >
        <Button
          label="Accept this controller"
          onPress={() => {
            connection.acceptController();
            onAcceptController();
          }}
        />
      </Notice>
    );
  }
  if (!error || !target) return null;
  if (state.status !== 'error') {
    return (
      <Notice
        tone="error"
        title={`The connection to ${target.ip} was lost`}
        message={`Reason: ${error.kind}. Check the Wi-Fi and the controller's power.`}
      />
    );
  }
  return (
    <Notice tone="error" {...describeConnectionError(error, target)}>
      {error.details.cause === 'route' && (
        <Button label="Find the slot" icon="search" isBusy={isScanning} onPress={() => findSlot(target)} />
      )}
    </Notice>
  );
}
