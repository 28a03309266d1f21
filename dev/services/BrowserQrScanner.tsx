import { Button } from '@ferrule/mobile/src/components/Button';
import type { QrScannerProps } from '@ferrule/mobile/src/services';
import decodeQrCode from 'jsqr';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { chooseFile, isCameraDenied } from './browserPickers';

async function readQrCode(file: File): Promise<string> {
  const bitmap = await createImageBitmap(file);
  const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2D context');
  context.drawImage(bitmap, 0, 0);
  return (
    decodeQrCode(context.getImageData(0, 0, bitmap.width, bitmap.height).data, bitmap.width, bitmap.height)
      ?.data ?? ''
  );
}

/** An image file stands in for the camera frame. */
export function BrowserQrScanner({ onScan, onDenied }: QrScannerProps) {
  const reportDenial = useEffectEvent(onDenied);
  useEffect(() => void isCameraDenied().then((isDenied) => isDenied && reportDenial()), []);
  const scanImage = async () => {
    const file = await chooseFile('image/*');
    if (file) onScan(await readQrCode(file));
  };
  return (
    <View style={styles.container}>
      <Button icon="image-outline" label="Scan an image" onPress={scanImage} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, alignItems: 'center', justifyContent: 'center' } });
