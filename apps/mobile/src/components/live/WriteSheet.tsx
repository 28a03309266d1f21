import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import type { WriteResult } from '../../controller/performWrite';
import { joinDetails } from '../../domain/common/format';
import { MODE_LABELS } from '../../domain/diagnostics/modeLabels';
import { formatTagValue } from '../../domain/tags/formatTagValue';
import { parseTagInput } from '../../domain/tags/parseTagInput';
import { WRITE_OUTCOMES } from '../../domain/tags/records';
import type { TypedValue } from '../../domain/tags/types';
import { useConnectionState } from '../../hooks/useConnection';
import { useServices } from '../../hooks/useRuntime';
import { useProjectState, useSession } from '../../hooks/useSession';
import { useTagReading } from '../../hooks/useTagReading';
import { getWriteBlockReason } from '../../runtime/TagWriter';
import { Button, ButtonRow } from '../Button';
import { Notice } from '../Notice';
import { Sheet } from '../overlay/Sheet';
import { Text } from '../Text';
import { ValueComparison } from './ValueComparison';
import { WriteValueInput } from './WriteValueInput';

/** Write stays disabled this long after the sheet opens, so that a double tap cannot confirm it. */
const CONFIRMATION_DELAY_MS = 500;
const POLL_INTERVAL_MS = 250;

interface WriteSheetProps {
  path: string;
  /** A value to confirm, in the syntax of `parseTagInput`. Without it, the user enters the value. */
  fixedText?: string;
  onClose: () => void;
  /** Called once if the write was sent, whatever its outcome. */
  onSent?: (result: WriteResult) => void;
}

function formatKnownValue(typedValue: TypedValue | undefined): string {
  return typedValue ? formatTagValue(typedValue) : '–';
}

/** The confirmation step of every write. One opening sends at most one write. */
export function WriteSheet({ path, fixedText, onClose, onSent }: WriteSheetProps) {
  const { writer } = useSession();
  const { system } = useServices();
  const connectionState = useConnectionState();
  const project = useProjectState((state) => state.project);
  const reading = useTagReading(path, POLL_INTERVAL_MS);
  const [text, setText] = useState(fixedText);
  const [phase, setPhase] = useState<'opening' | 'ready' | 'sending'>('opening');
  const [result, setResult] = useState<WriteResult>();
  useEffect(() => {
    const timer = setTimeout(() => setPhase('ready'), CONFIRMATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  const { client, identity, target } = connectionState;
  const current = 'value' in reading ? reading : undefined;
  const input = current && text !== undefined ? parseTagInput(text, current.type) : undefined;
  const newValue =
    current && input?.value !== undefined ? { value: input.value, type: current.type } : undefined;
  const blockReason =
    getWriteBlockReason(project, connectionState) ??
    (reading.status === 'unreadable' ? reading.reason : undefined) ??
    (fixedText === undefined ? undefined : input?.error);
  const canWrite =
    phase === 'ready' && !blockReason && reading.status === 'live' && input?.value !== undefined;
  const isFinished = result !== undefined && result.outcome !== 'blocked';

  const sendWrite = async () => {
    if (!client || !current || text === undefined) return;
    Keyboard.dismiss();
    setPhase('sending');
    const writeResult = await writer.writeConfirmedValue({ client, path, type: current.type, text });
    system.playHaptic(WRITE_OUTCOMES[writeResult.outcome].tone);
    setResult(writeResult);
    setPhase('ready');
    if (writeResult.outcome !== 'blocked') onSent?.(writeResult);
  };

  const safetyNotice = target?.isSimulator
    ? {
        title: 'You are writing to the simulator',
        message: 'On a plant this reads: You are writing to a live controller',
      }
    : {
        title: 'You are writing to a live controller',
        message: joinDetails(identity?.productName, target?.ip, identity?.mode && MODE_LABELS[identity.mode]),
      };

  return (
    <Sheet
      label={joinDetails('Write', current?.type.name)}
      title={path}
      onClose={phase === 'sending' ? undefined : onClose}
      footer={
        isFinished ? (
          <Button variant="primary" label="Done" onPress={onClose} />
        ) : (
          <>
            {blockReason ? (
              <Notice tone="error" icon="lock-closed-outline" title="Cannot write" message={blockReason} />
            ) : (
              <Notice tone="warning" icon="shield-outline" {...safetyNotice} />
            )}
            <ButtonRow>
              <Button
                isStretched
                variant="danger"
                label="Cancel"
                disabled={phase === 'sending'}
                onPress={onClose}
              />
              <Button
                isStretched
                variant="primary"
                label="Write"
                disabled={!canWrite}
                isBusy={phase === 'sending'}
                onPress={sendWrite}
              />
            </ButtonRow>
          </>
        )
      }
    >
      {current && fixedText === undefined && !isFinished && (
        <WriteValueInput
          type={current.type}
          text={text ?? (typeof current.value === 'string' ? current.value : undefined)}
          error={text ? input?.error : undefined}
          onChangeText={setText}
        />
      )}
      <ValueComparison
        from={
          isFinished && result.previous
            ? { label: 'Before', text: formatTagValue(result.previous) }
            : { label: reading.status === 'stale' ? 'Now (stale)' : 'Now', text: formatKnownValue(current) }
        }
        to={
          isFinished
            ? { label: 'Read back', text: formatKnownValue(result.readBack) }
            : { label: 'New', text: formatKnownValue(newValue) }
        }
      />
      {result && <Notice {...WRITE_OUTCOMES[result.outcome]} message={result.detail} />}
      {result?.outcome === 'unknown' && reading.status === 'live' && (
        <Text color="secondary">The tag now reads {formatTagValue(reading)}.</Text>
      )}
    </Sheet>
  );
}
