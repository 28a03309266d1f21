import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { PdfUtil, PdfView } from 'react-native-pdf-light';
import { captureRef } from 'react-native-view-shot';

import type { PdfPageCaptureProps, PdfService } from '../services';
import { adoptCacheFile, fileStore } from './fileStore';

/** react-native-pdf-light strips the scheme of a URI but does not decode it, so `%20` would not be found. */
function getPdfSource(path: string): string {
  return decodeURIComponent(fileStore.getUri(path));
}

function PdfPageCapture({ path, pageIndex, maxEdge, onCapture, onError }: PdfPageCaptureProps) {
  const viewRef = useRef<View>(null);
  const hasLoadedRef = useRef(false);
  const [pixelSize, setPixelSize] = useState<{ width: number; height: number }>();
  const source = getPdfSource(path);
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
  const capturePage = () => {
    // The view reports every native render, and both a new size and new props start one.
    if (hasLoadedRef.current) return;
    hasLoadedRef.current = true;
    captureRef(viewRef, { format: 'jpg', quality: 0.85, useRenderInContext: true })
      .then((uri) => onCapture({ path: adoptCacheFile(uri, 'page.jpg'), ...pixelSize }))
      .catch(onError);
  };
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
  getPageCount: (path) => PdfUtil.getPageCount(getPdfSource(path)),
  PageCapture: PdfPageCapture,
};

const styles = StyleSheet.create({
  offscreen: { position: 'absolute', left: -10_000 },
  page: { backgroundColor: '#FFFFFF' },
});
