import { useState } from 'react';

import { Button } from '../../components/Button';
import { OutputWriteSheet } from '../../components/io/OutputWriteSheet';
import { runAction } from '../../components/overlay/dialogs';
import { getLivePath } from '../../domain/io/livePath';
import type { IoPoint } from '../../domain/io/types';
import { convertToNumber } from '../../domain/tags/formatTagValue';
import { useConnectionState } from '../../hooks/useConnection';
import { useSession } from '../../hooks/useSession';
import { formatLevel } from '../../domain/io/loop-check/signalTrace';
import { useWatcherState } from './useWatcherState';

interface SignalControlProps {
  point: IoPoint;
}

/** Drives an output through the confirmed write or, on the simulator, operates an input's field device. */
export function SignalControl({ point }: SignalControlProps) {
  const { simulator } = useSession();
  const { target } = useConnectionState();
  const reading = useWatcherState((state) => state.expectedReading);
  // The value is fixed when the sheet opens, so that a change of the output cannot alter what is being confirmed.
  const [write, setWrite] = useState<{ fixedText?: string }>();
  const path = getLivePath(point);
  if (!path) return null;
  const isReadable = reading.status === 'live' && convertToNumber(reading) !== undefined;

  if (point.kind === 'DI' || point.kind === 'AI') {
    return target?.isSimulator ? (
      <Button
        icon="hand-left-outline"
        label="Operate simulated device"
        disabled={!isReadable}
        onPress={() =>
          runAction('The device could not be operated', () => simulator.operateFieldDevice(path))
        }
      />
    ) : null;
  }

  const fixedText =
    isReadable && typeof reading.value === 'boolean' ? formatLevel(!reading.value) : undefined;
  return (
    <>
      <Button
        icon="flash-outline"
        label={fixedText ? `Switch ${fixedText}…` : 'Set output…'}
        disabled={!isReadable}
        onPress={() => setWrite({ fixedText })}
      />
      {write && (
        <OutputWriteSheet
          target={{ ...point, path }}
          fixedText={write.fixedText}
          onClose={() => setWrite(undefined)}
        />
      )}
    </>
  );
}
