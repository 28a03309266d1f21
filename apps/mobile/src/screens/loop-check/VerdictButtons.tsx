import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, ButtonRow } from '../../components/Button';
import { requestCheckerName } from '../../components/io/requestCheckerName';
import { confirmAction } from '../../components/overlay/dialogs';
import { isUnchanged, type CheckResult } from '../../domain/io/loop-check/checkEvidence';
import type { IoPoint } from '../../domain/io/types';
import { useRuntime } from '../../hooks/useRuntime';
import { useSession } from '../../hooks/useSession';
import { ProblemSheet } from './ProblemSheet';

/** Checked stays disabled this long after a point appears, so that a double tap cannot mark two points. */
const DOUBLE_TAP_INTERVAL_MS = 400;

interface VerdictButtonsProps {
  point: IoPoint;
}

/** Give it a `key` per point. */
export function VerdictButtons({ point }: VerdictButtonsProps) {
  const { settings, services } = useRuntime();
  const { loopCheck } = useSession();
  const [isReady, setIsReady] = useState(false);
  const [isReportingProblem, setIsReportingProblem] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsReady(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  const markPoint = async (result: CheckResult, note?: string) => {
    await requestCheckerName(settings);
    loopCheck.markPoint(point.id, result, note);
    services.system.playHaptic('selection');
  };
  const markChecked = async () => {
    const isConfirmed =
      !isUnchanged(loopCheck.watcher.state.getState().watch.observation) ||
      (await confirmAction({
        title: `${point.tag} has not changed`,
        message: 'Ferrule saw no change of this signal, so the check is recorded as manual.',
        confirmLabel: 'Mark checked',
      }));
    if (isConfirmed) await markPoint('checked');
  };

  return (
    <ButtonRow>
      <Button
        isStretched
        variant="danger"
        label="Problem"
        style={styles.button}
        onPress={() => setIsReportingProblem(true)}
      />
      <Button
        isStretched
        label="Skip"
        style={[styles.button, styles.skipButton]}
        onPress={() => loopCheck.selectNextPoint()}
      />
      <Button
        isStretched
        variant="primary"
        label="Checked"
        disabled={!isReady}
        style={[styles.button, styles.mainButton]}
        onPress={markChecked}
      />
      {isReportingProblem && (
        <ProblemSheet
          point={point}
          onSave={(note) => markPoint('problem', note)}
          onClose={() => setIsReportingProblem(false)}
        />
      )}
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 60 },
  skipButton: { flex: 0.7 },
  mainButton: { flex: 1.2 },
});
