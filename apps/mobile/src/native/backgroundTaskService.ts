import { AppState, Platform } from 'react-native';
import BackgroundActions from 'react-native-background-actions';

import type { BackgroundTaskService } from '../services';

const START_TIMEOUT_MS = 10_000;
/**
 * iOS grants about 30 s. The library ends the task as soon as it has sent `expiration`, so the process can be
 * suspended before a listener runs. The adapter therefore reports the expiry earlier.
 */
const IOS_BACKGROUND_DURATION_MS = 24_000;

let removeExpiryListener: (() => void) | undefined;

function addExpiryListener(onExpire: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const subscription = AppState.addEventListener('change', (state) => {
    clearTimeout(timer);
    if (state === 'background') timer = setTimeout(onExpire, IOS_BACKGROUND_DURATION_MS);
  });
  BackgroundActions.on('expiration', onExpire);
  return () => {
    clearTimeout(timer);
    subscription.remove();
    BackgroundActions.off('expiration', onExpire);
  };
}

export const backgroundTaskService: BackgroundTaskService = {
  async startTask(description, onExpire) {
    // `start` resolves before the Android service runs, and stopping the service in between crashes the app.
    await new Promise<void>((resolve, reject) => {
      setTimeout(
        () => reject(new Error(`The background task did not start within ${START_TIMEOUT_MS} ms`)),
        START_TIMEOUT_MS,
      );
      // The task does no work and never settles: its existence keeps the app's timers running until `stop`.
      const runTask = () => new Promise<void>(() => resolve());
      BackgroundActions.start(runTask, {
        taskName: 'FerruleMonitoring',
        taskTitle: 'Ferrule',
        taskDesc: description,
        // The status bar draws only an icon's alpha channel.
        taskIcon: { name: 'ic_launcher_monochrome', type: 'mipmap' },
        foregroundServiceType: ['connectedDevice'],
      }).catch(reject);
    });
    if (Platform.OS === 'ios') removeExpiryListener = addExpiryListener(onExpire);
  },
  stopTask() {
    removeExpiryListener?.();
    return BackgroundActions.stop();
  },
};
