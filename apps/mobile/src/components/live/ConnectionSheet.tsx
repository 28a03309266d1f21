import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { isConnectionIdle } from '../../controller/ControllerConnection';
import { connectionFormSchema } from '../../domain/project/connectionForm';
import { useConnectionState } from '../../hooks/useConnection';
import { useForm } from '../../hooks/useForm';
import { useRuntime } from '../../hooks/useRuntime';
import { useProjectState, useSession } from '../../hooks/useSession';
import type { ConnectionSettings } from '../../runtime/ProjectSession';
import { spacing } from '../../theme';
import { Button, ButtonRow } from '../Button';
import { RowGroup } from '../Card';
import { NUMERIC_KEYBOARD } from '../form/keyboardTypes';
import { Sheet } from '../overlay/Sheet';
import { requestNetworkAccess } from '../actions/requestNetworkAccess';
import { SwitchRow } from '../form/SwitchRow';
import { TextField } from '../form/TextField';
import { ConnectionProblem } from './ConnectionProblem';
import { describeConnectionStatus } from './connectionText';

interface ConnectionSheetProps {
  onClose: () => void;
  /** Called after `onClose` when the sheet closes because live values have become available. */
  onConnected?: () => void;
}

export function ConnectionSheet({ onClose, onConnected }: ConnectionSheetProps) {
  const runtime = useRuntime();
  const session = useSession();
  const state = useConnectionState();
  const project = useProjectState((projectState) => projectState.project);
  const [isSimulator, setIsSimulator] = useState(
    () => project.useSimulator || (!project.controllerIp && !runtime.licence.isLicensed()),
  );
  const form = useForm(connectionFormSchema, {
    controllerIp: project.controllerIp ?? '',
    port: String(project.port),
    slot: String(project.slot),
    timeoutMs: String(project.timeoutMs),
  });

  const closeIfLive = () => {
    if (!session.connection.state.getState().client) return;
    onClose();
    onConnected?.();
  };
  const connectWithSettings = async (settings: ConnectionSettings) => {
    Keyboard.dismiss();
    if (!settings.useSimulator && !(await requestNetworkAccess(runtime))) return;
    await session.connect(settings);
    closeIfLive();
  };
  const submitSettings = () => {
    if (isSimulator) void connectWithSettings({ useSimulator: true });
    else form.submitForm((fields) => void connectWithSettings({ ...fields, useSimulator: false }));
  };
  const isIdle = isConnectionIdle(state);

  return (
    <Sheet
      label={describeConnectionStatus(state).label}
      title="Connection"
      onClose={onClose}
      isDirty={!isSimulator && form.values.controllerIp.trim() !== (project.controllerIp ?? '')}
      footer={
        <ButtonRow>
          {!isIdle && (
            <Button
              isStretched
              variant="danger"
              label={state.status === 'connecting' ? 'Cancel' : 'Disconnect'}
              onPress={() => session.connection.disconnect()}
            />
          )}
          <Button
            isStretched
            variant="primary"
            label={state.status === 'connected' ? 'Reconnect' : 'Connect'}
            isBusy={state.status === 'connecting'}
            onPress={submitSettings}
          />
        </ButtonRow>
      }
    >
      {!isSimulator && (
        <ConnectionProblem
          onAcceptController={closeIfLive}
          onSelectSlot={(slot) => {
            form.setValue('slot', String(slot));
            void connectWithSettings({ slot, useSimulator: false });
          }}
        />
      )}
      {!isSimulator && (
        <>
          <TextField
            label="IP address"
            placeholder="e.g. 192.168.1.10"
            keyboardType={NUMERIC_KEYBOARD}
            returnKeyType="go"
            onSubmitEditing={submitSettings}
            {...form.bindField('controllerIp')}
          />
          <View style={styles.fieldRow}>
            <TextField
              label="Port"
              keyboardType="number-pad"
              style={styles.field}
              {...form.bindField('port')}
            />
            <TextField
              label="Slot"
              keyboardType="number-pad"
              style={styles.field}
              {...form.bindField('slot')}
            />
            <TextField
              label="Timeout (ms)"
              keyboardType="number-pad"
              style={styles.wideField}
              {...form.bindField('timeoutMs')}
            />
          </View>
        </>
      )}
      <RowGroup>
        <SwitchRow
          title="Simulator"
          subtitle="A bottling line on this device. Nothing is sent."
          value={isSimulator}
          onValueChange={setIsSimulator}
        />
        <SwitchRow
          title="Read-only"
          subtitle="Block every write from this project."
          value={project.isReadOnly}
          onValueChange={(isReadOnly) => session.store.updateProject({ isReadOnly })}
        />
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fieldRow: { flexDirection: 'row', gap: spacing.sm },
  field: { flex: 3 },
  wideField: { flex: 4 },
});
