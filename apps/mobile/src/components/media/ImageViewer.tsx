import type { ReactNode } from 'react';

import { Sheet } from '../overlay/Sheet';
import { ZoomableImage } from './ZoomableImage';

interface ImageViewerProps {
  mediaFile: string;
  title: string;
  footer?: ReactNode;
  onClose: () => void;
}

/** The zoomable full view of a project image. */
export function ImageViewer({ mediaFile, title, footer, onClose }: ImageViewerProps) {
  return (
    <Sheet layout="fullscreen" title={title} footer={footer} onClose={onClose}>
      <ZoomableImage mediaFile={mediaFile} label={title} />
    </Sheet>
  );
}
