import { useEffect } from 'react';
import { AppState, Keyboard, type AppStateStatus } from 'react-native';

import { commitTextDrafts } from '../../components/form/AutosaveTextField';
import type { AppRuntime } from '../../runtime/AppRuntime';

export function useAppLifecycle(runtime: AppRuntime): void {
  useEffect(() => {
    const applyAppState = (state: AppStateStatus) => {
      // From the iOS app switcher, where the state is `inactive`, the app can be closed without another event.
      commitTextDrafts();
      runtime.setForeground(state !== 'background');
    };
    // The runtime outlives this component when Android recreates the activity.
    applyAppState(AppState.currentState);
    const subscriptions = [
      AppState.addEventListener('change', applyAppState),
      // Android's back button hides the keyboard without blurring the field.
      Keyboard.addListener('keyboardDidHide', commitTextDrafts),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [runtime]);
}
