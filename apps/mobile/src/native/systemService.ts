import { nativeApplicationVersion, nativeBuildVersion } from 'expo-application';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';

import type { SystemService } from '../services';
import { fileStore } from './fileStore';

interface HermesRuntime {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, error: unknown): void;
  }): void;
}

const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export const systemService: SystemService = {
  appVersion: `${nativeApplicationVersion} (${nativeBuildVersion})`,
  generateId: randomUUID,
  shareFile: (path, mimeType) => shareAsync(fileStore.getUri(path), { mimeType }),
  openAppSettings: () => Linking.openSettings(),
  playHaptic(kind) {
    // A tablet without a vibration motor rejects.
    (kind === 'selection' ? selectionAsync() : notificationAsync(FEEDBACK_TYPES[kind])).catch(
      () => undefined,
    );
  },
  addUncaughtErrorListener(listener) {
    const defaultHandler = ErrorUtils.getGlobalHandler();
    const handleError = (error: unknown, isFatal?: boolean) => {
      try {
        listener(error);
      } finally {
        defaultHandler(error, isFatal);
      }
    };
    ErrorUtils.setGlobalHandler(handleError);
    // React Native tracks unhandled rejections in development builds only.
    (globalThis as { HermesInternal?: HermesRuntime }).HermesInternal?.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_id, error) => handleError(error, false),
    });
  },
};
