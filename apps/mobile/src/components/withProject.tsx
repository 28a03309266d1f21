import { router, useIsFocused } from 'expo-router';
import { useState, type ComponentType, type ReactNode } from 'react';

import { SessionContext, useOptionalSession } from '../hooks/useSession';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScreenVisibilityProvider } from './ScreenVisibilityProvider';

function SessionProvider({ title, children }: { title: string; children: ReactNode }) {
  const openSession = useOptionalSession();
  const isFocused = useIsFocused();
  // When another project opens, a hidden screen unmounts at once but mounts again only when it is focused.
  const [mountedSession, setMountedSession] = useState(openSession);
  const session = isFocused || openSession === mountedSession ? openSession : undefined;
  if (session !== mountedSession) setMountedSession(session);
  if (session !== openSession) return null;
  if (!session) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="folder-open-outline"
          title="No project is open"
          message="Open or create a project first."
        >
          <Button variant="primary" label="Go to Projects" onPress={() => router.navigate('/')} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <SessionContext key={session.store.directory} value={session}>
      <ScreenVisibilityProvider>{children}</ScreenVisibilityProvider>
    </SessionContext>
  );
}

/**
 * Creates the route for a screen that needs the open project. The screen remounts when another project opens.
 * `title` heads the message that is shown while no project is open.
 */
export function withProject(title: string, ProjectScreen: ComponentType) {
  return function ProjectRoute() {
    return (
      <SessionProvider title={title}>
        <ProjectScreen />
      </SessionProvider>
    );
  };
}
