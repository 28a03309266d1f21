const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

function setChildElement(parent, tagName, name, attributes) {
  parent[tagName] = [
    ...(parent[tagName] ?? []).filter((element) => element.$['android:name'] !== name),
    { $: { 'android:name': name, ...attributes } },
  ];
}

/** Overrides entries of the libraries' Android manifests for which app.json has no field. */
module.exports = function withManifestOverrides(expoConfig) {
  return withAndroidManifest(expoConfig, (config) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(config.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);

    // With a right-to-left system language, `left` would be mirrored on the canvases but touches would not.
    application.$['android:supportsRtl'] = 'false';
    application.$['tools:replace'] = 'android:allowBackup,android:supportsRtl';

    // Android 14 requires a foreground service type, which react-native-background-actions does not declare.
    setChildElement(application, 'service', 'com.asterinet.react.bgactions.RNBackgroundActionsTask', {
      'android:exported': 'false',
      'android:foregroundServiceType': 'connectedDevice',
    });

    // Before Android 10, expo-image-picker does not open the camera without this permission.
    setChildElement(manifest, 'uses-permission', 'android.permission.WRITE_EXTERNAL_STORAGE', {
      'android:maxSdkVersion': '28',
      'tools:replace': 'android:maxSdkVersion',
    });

    // expo-camera scans with ML Kit, which uploads usage metrics. Without a registered backend it discards them.
    setChildElement(
      application,
      'service',
      'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
      { 'tools:node': 'remove' },
    );
    // This entry makes Google Play services download a scanner screen. The app uses the bundled model instead.
    setChildElement(application, 'meta-data', 'com.google.mlkit.vision.DEPENDENCIES', {
      'tools:node': 'remove',
    });
    return config;
  });
};
