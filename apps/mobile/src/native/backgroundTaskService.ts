import BackgroundActions from 'react-native-background-actions';

import type { BackgroundTaskService } from '../services';

export const backgroundTaskService: BackgroundTaskService = {
  async startTask(description, onExpire) {
    BackgroundActions.removeAllListeners('expiration');
    BackgroundActions.on('expiration', onExpire);
    // The task does no work and never settles: its existence keeps the app's timers running until `stop`.
    await BackgroundActions.start(() => new Promise(() => undefined), {
      taskName: 'FerruleMonitoring',
      taskTitle: 'Ferrule',
      taskDesc: description,
      taskIcon: { name: 'ic_launcher', type: 'mipmap' },
      foregroundServiceType: ['connectedDevice'],
    });
  },
  stopTask: () => BackgroundActions.stop(),
};
