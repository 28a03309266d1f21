import { router, useIsFocused } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';

import { ScreenVisibilityContext } from '../hooks/useIsScreenVisible';
import { SessionContext, useOptionalSession } from '../hooks/useSession';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

function SessionProvider({ title, children }: { title: string; children: ReactNode }) {
  const session = useOptionalSession();
  const isFocused = useIsFocused();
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
      <ScreenVisibilityContext value={isFocused}>{children}</ScreenVisibilityContext>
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
