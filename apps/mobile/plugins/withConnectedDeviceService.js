const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const SERVICE_NAME = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';

/** Android 14 requires a foreground service type, which react-native-background-actions does not declare. */
module.exports = function withConnectedDeviceService(expoConfig) {
  return withAndroidManifest(expoConfig, (config) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
    application.service = [
      ...(application.service ?? []).filter((service) => service.$['android:name'] !== SERVICE_NAME),
      {
        $: {
          'android:name': SERVICE_NAME,
          'android:exported': 'false',
          'android:foregroundServiceType': 'connectedDevice',
        },
      },
    ];
    return config;
  });
};
