import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { formatCount, formatDateTime, joinDetails } from '../../domain/common/format';
import { describeCheckSource, isSameSource } from '../../domain/io/checkRecord';
import type { ChangedOutput } from '../../domain/io/loop-check/changedOutputs';
import { useConnectionState } from '../../hooks/useConnection';
import { SessionContext, useSession } from '../../hooks/useSession';
import { getCheckSource } from '../../runtime/io/getCheckSource';
import type { ProjectSession } from '../../runtime/ProjectSession';
import { spacing } from '../../theme';
import { Button, ButtonRow } from '../Button';
import { Card } from '../Card';
import { ConnectionStrip } from '../live/ConnectionStrip';
import { getNameStyle, LiveValue } from '../live/ReadingView';
import { Notice } from '../Notice';
import { confirmAction } from '../overlay/dialogs';
import { presentOverlay } from '../overlay/Portal';
import { Sheet } from '../overlay/Sheet';
import { Text } from '../Text';
import { OutputWriteSheet } from './OutputWriteSheet';
import { WarningLink } from './WarningLink';

interface ChangedOutputCardProps {
  output: ChangedOutput;
  onRestore: () => void;
}

function ChangedOutputCard({ output, onRestore }: ChangedOutputCardProps) {
  const { changedOutputs } = useSession().loopCheck;
  const isConnected = isSameSource(output, getCheckSource(useConnectionState()));
  const keepValue = async () => {
    const isConfirmed = await confirmAction({
      title: `Leave ${output.tag} as it is?`,
      message: 'Nothing is written, and Ferrule stops reminding you of this output.',
      confirmLabel: 'Leave it',
    });
    if (isConfirmed) changedOutputs.removeOutput(output);
  };
  return (
    <Card>
      <View style={styles.header}>
        <View style={getNameStyle(output.tag)}>
          <Text variant="headline">{output.tag}</Text>
          <Text variant="caption">
            {joinDetails(output.terminal, output.path !== output.tag && output.path)}
          </Text>
        </View>
        {isConnected && <LiveValue path={output.path} />}
      </View>
      <Text variant="caption">
        {joinDetails(
          `Was ${output.originalValue} until ${formatDateTime(output.changedAt)}`,
          describeCheckSource(output),
        )}
      </Text>
      {!isConnected && (
        <Text variant="captionStrong" color="warning">
          Connect to {output.source === 'simulator' ? 'the simulator' : 'that controller'} to restore it.
        </Text>
      )}
      <ButtonRow>
        <Button label="Leave" accessibilityLabel={`Leave ${output.tag} as it is`} onPress={keepValue} />
        <Button
          isStretched
          variant="primary"
          label={`Restore ${output.originalValue}…`}
          accessibilityLabel={`Restore ${output.tag} to ${output.originalValue}`}
          disabled={!isConnected}
          onPress={onRestore}
        />
      </ButtonRow>
    </Card>
  );
}

function ChangedOutputsSheet({ onClose }: { onClose: () => void }) {
  const { outputs } = useStore(useSession().loopCheck.changedOutputs.state);
  const [restoredOutput, setRestoredOutput] = useState<ChangedOutput>();
  if (restoredOutput) {
    return (
      <OutputWriteSheet
        target={restoredOutput}
        fixedText={restoredOutput.originalValue}
        onClose={outputs.length > 0 ? () => setRestoredOutput(undefined) : onClose}
      />
    );
  }
  return (
    <Sheet
      label="Loop check"
      title="Outputs left changed"
      onClose={onClose}
      footer={
        <>
          <ConnectionStrip />
          <Button label={outputs.length > 0 ? 'Later' : 'Done'} onPress={onClose} />
        </>
      }
    >
      {outputs.length === 0 && <Notice title="No more outputs are listed" />}
      {outputs.map((output) => (
        <ChangedOutputCard
          key={output.path + output.changedAt}
          output={output}
          onRestore={() => setRestoredOutput(output)}
        />
      ))}
    </Sheet>
  );
}

/** Lists the outputs left changed, if any. The sheet belongs to no screen, so it outlasts any navigation. */
export function showChangedOutputs(session: ProjectSession): void {
  if (session.loopCheck.changedOutputs.state.getState().outputs.length === 0) return;
  void presentOverlay((close) => (
    <SessionContext value={session}>
      <ChangedOutputsSheet onClose={close} />
    </SessionContext>
  ));
}

/** A reminder that is shown until every output is restored or deliberately left. */
export function ChangedOutputsNotice() {
  const session = useSession();
  const { changedOutputs } = session.loopCheck;
  const { outputs, loadError, saveError } = useStore(changedOutputs.state);
  const storageError = saveError ?? loadError;
  return (
    <>
      {storageError !== undefined && (
        <Notice
          tone="error"
          title={`The list of changed outputs could not be ${saveError ? 'saved' : 'read'}`}
          message={`The Write Log shows what was written. (${storageError})`}
        >
          <Button
            label={saveError ? 'Save again' : 'Start a new list'}
            onPress={() => changedOutputs.saveOutputs()}
          />
        </Notice>
      )}
      {outputs.length > 0 && (
        <WarningLink
          label={`${formatCount(outputs.length, 'output')} left changed`}
          onPress={() => showChangedOutputs(session)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
});
