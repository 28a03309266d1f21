import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { scan, type Observable } from 'rxjs';

import { Button, ButtonRow } from '../../components/Button';
import { Section } from '../../components/Card';
import { LoadingState } from '../../components/EmptyState';
import { NUMERIC_KEYBOARD } from '../../components/form/keyboardTypes';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/overlay/Sheet';
import { Pill } from '../../components/Pill';
import { requestDeviceProbe } from '../../components/actions/requestDeviceProbe';
import { Text } from '../../components/Text';
import { TextField } from '../../components/form/TextField';
import { pingAddress } from '../../controller/pingAddress';
import { SIMULATOR_NETWORK_STATUS } from '../../controller/simulator/BottlingLine';
import { formatTime, joinDetails } from '../../domain/common/format';
import {
  listPingItems,
  PING_EXPLANATION,
  SIMULATED_PING_EXPLANATION,
  type PingResult,
} from '../../domain/diagnostics/ping';
import { connectionFormSchema } from '../../domain/project/connectionForm';
import { useRuntime } from '../../hooks/useRuntime';
import { useForm } from '../../hooks/useForm';
import { useProjectState, useSession } from '../../hooks/useSession';
import { ItemRows } from './ItemRows';

const pingFormSchema = connectionFormSchema.pick({ controllerIp: true, port: true });

interface PingSheetProps {
  /** The screen keeps the result, so that it can be printed. */
  result?: PingResult;
  onResult: (result: PingResult | undefined) => void;
  onClose: () => void;
}

export function PingSheet({ result, onResult, onClose }: PingSheetProps) {
  const runtime = useRuntime();
  const { connection } = useSession();
  const project = useProjectState((state) => state.project);
  const [runningPing, setRunningPing] = useState<Observable<PingResult>>();
  const form = useForm(pingFormSchema, {
    controllerIp: (project.useSimulator ? SIMULATOR_NETWORK_STATUS.ip : project.controllerIp) ?? '',
    port: String(project.port),
  });

  const reportResult = useEffectEvent(onResult);
  useEffect(() => {
    const subscription = runningPing?.subscribe({
      next: (nextResult) => reportResult(nextResult),
      complete: () => setRunningPing(undefined),
    });
    return () => subscription?.unsubscribe();
  }, [runningPing]);

  const startPing = () =>
    form.submitForm(async ({ controllerIp: ip, port }) => {
      Keyboard.dismiss();
      const probe = await requestDeviceProbe(runtime, project);
      if (!probe) return;
      const startedAtMs = runtime.context.getTimeMs();
      const emptyResult: PingResult = { ip, isSimulated: project.useSimulator, startedAtMs, attempts: [] };
      onResult(undefined);
      setRunningPing(
        pingAddress(connection, probe, { ip, port, timeoutMs: project.timeoutMs }).pipe(
          scan(
            (previous, attempt) => ({ ...previous, attempts: [...previous.attempts, attempt] }),
            emptyResult,
          ),
        ),
      );
    });

  return (
    <Sheet
      label="Diagnostics"
      title="Ping a device"
      onClose={onClose}
      footer={
        runningPing ? (
          <Button label="Stop" onPress={() => setRunningPing(undefined)} />
        ) : (
          <Button variant="primary" icon="radio-outline" label="Ping" onPress={startPing} />
        )
      }
    >
      <ButtonRow>
        <TextField
          label="IP address"
          placeholder="192.168.1.10"
          keyboardType={NUMERIC_KEYBOARD}
          onSubmitEditing={startPing}
          style={styles.addressField}
          {...form.bindField('controllerIp')}
        />
        <TextField
          label="Port"
          keyboardType="number-pad"
          style={styles.portField}
          {...form.bindField('port')}
        />
      </ButtonRow>
      {runningPing && !result && <LoadingState label="Waiting for a reply…" />}
      {result && (
        <Section
          title={joinDetails(result.ip, formatTime(result.startedAtMs))}
          accessory={result.isSimulated && <Pill label="Simulated" />}
        >
          <ItemRows items={listPingItems(result)} />
        </Section>
      )}
      {project.useSimulator && (
        <Notice
          title={SIMULATED_PING_EXPLANATION}
          message="Its devices are 192.0.2.2, .10, .21, .22 and .31."
        />
      )}
      <Text variant="caption">{PING_EXPLANATION}</Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({ addressField: { flex: 2.2 }, portField: { flex: 1 } });
