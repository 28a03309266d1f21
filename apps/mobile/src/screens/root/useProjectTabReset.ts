import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useEffect } from 'react';

import { useRuntime } from '../../hooks/useRuntime';

const PROJECT_TAB_NAMES = ['live', 'schemas'];

/** Removes the screens that show a project's schemas and logs when that project closes. */
export function useProjectTabReset(navigation: BottomTabBarProps['navigation']): void {
  const { projects } = useRuntime();
  useEffect(
    () =>
      projects.state.subscribe(({ session }, previousState) => {
        if (!previousState.session || session === previousState.session) return;
        for (const { name, state } of navigation.getState().routes) {
          if (PROJECT_TAB_NAMES.includes(name) && state?.key && state.routes.length > 1)
            navigation.dispatch({ type: 'POP_TO_TOP', target: state.key });
        }
      }),
    [projects, navigation],
  );
}
