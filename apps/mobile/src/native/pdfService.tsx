import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { PdfUtil, PdfView } from 'react-native-pdf-light';
import { captureRef } from 'react-native-view-shot';

import type { PdfPageCaptureProps, PdfService } from '../services';
import { adoptCacheFile, fileStore } from './fileStore';

function PdfPageCapture({ path, pageIndex, maxEdge, onCapture, onError }: PdfPageCaptureProps) {
  const viewRef = useRef<View>(null);
  const [pixelSize, setPixelSize] = useState<{ width: number; height: number }>();
  const source = fileStore.getUri(path);
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    PdfUtil.getPageSizes(source)
      .then((pageSizes) => {
        const pageSize = pageSizes[pageIndex];
        if (!pageSize)
          throw new RangeError(`pageIndex ${pageIndex} exceeds the page count ${pageSizes.length}`);
        const scale = maxEdge / Math.max(pageSize.width, pageSize.height);
        setPixelSize({
          width: Math.round(pageSize.width * scale),
          height: Math.round(pageSize.height * scale),
        });
      })
      .catch((error: unknown) => reportError(error));
  }, [source, pageIndex, maxEdge]);
  if (!pixelSize) return null;

  const size = { width: pixelSize.width / PixelRatio.get(), height: pixelSize.height / PixelRatio.get() };
  const capturePage = () =>
    captureRef(viewRef, { format: 'jpg', quality: 0.85, useRenderInContext: true })
      .then((uri) => onCapture({ path: adoptCacheFile(uri, 'page.jpg'), ...pixelSize }))
      .catch(onError);
  return (
    <View style={styles.offscreen}>
      <View ref={viewRef} collapsable={false} style={[styles.page, size]}>
        <PdfView
          source={source}
          page={pageIndex}
          style={size}
          onLoadComplete={capturePage}
          onError={({ message }) => onError(new Error(message))}
        />
      </View>
    </View>
  );
}

export const pdfService: PdfService = {
  getPageCount: (path) => PdfUtil.getPageCount(fileStore.getUri(path)),
  PageCapture: PdfPageCapture,
};

const styles = StyleSheet.create({
  offscreen: { position: 'absolute', left: -10_000 },
  page: { backgroundColor: '#FFFFFF' },
});
