import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';

import type { QrScannerProps } from '../services';

export function QrScanner({ onScan, onDenied }: QrScannerProps) {
  const [permission] = useCameraPermissions({ request: true });
  const reportDenial = useEffectEvent(onDenied);
  useEffect(() => {
    if (permission && !permission.granted) reportDenial();
  }, [permission]);
  if (!permission?.granted) return null;
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onDenied}
    />
  );
}
