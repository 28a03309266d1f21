import { useNavigationContainerRef } from 'expo-router';
import { Component, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { removeAllOverlays } from '../../components/overlay/Portal';
import { Screen } from '../../components/Screen';
import type { CrashLog } from '../../storage/CrashLog';

interface RecoveryBoundaryProps {
  crashLog: CrashLog;
  children: ReactNode;
}

function RecoveryScreen({ onRecover }: { onRecover: () => void }) {
  const navigation = useNavigationContainerRef();
  const returnToProjects = () => {
    // The navigators would restore their state and render the failed screen again.
    navigation.resetRoot({ routes: navigation.getRootState().routes.map(({ name }) => ({ name })) });
    onRecover();
  };
  return (
    <Screen title="Ferrule">
      <EmptyState
        icon="construct-outline"
        title="This screen stopped working"
        message="Your saved work is not affected. The details are in Settings, under Storage & Log."
      >
        <Button variant="primary" label="Back to Projects" onPress={returnToProjects} />
      </EmptyState>
    </Screen>
  );
}

/** Logs a render error and replaces the screens with a recovery screen. Connections and logs keep running. */
export class RecoveryBoundary extends Component<RecoveryBoundaryProps, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.crashLog.recordError(error);
    removeAllOverlays();
  }

  override render() {
    if (!this.state.hasFailed) return this.props.children;
    return <RecoveryScreen onRecover={() => this.setState({ hasFailed: false })} />;
  }
}
