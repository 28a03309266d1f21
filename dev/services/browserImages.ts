import { computeResizeGeometry } from '@ferrule/mobile/src/domain/common/imageGeometry';
import type { ImageService, RenderedImage } from '@ferrule/mobile/src/services';

import type { BrowserFileStore } from './BrowserFileStore';

/** Draws on a white canvas and stores the result as a temporary JPEG. */
export async function renderJpeg(
  files: BrowserFileStore,
  { width, height }: { width: number; height: number },
  drawContent: (context: OffscreenCanvasRenderingContext2D) => unknown,
): Promise<RenderedImage> {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2D context');
  context.fillStyle = '#FFFFFF';
  context.fillRect(0, 0, width, height);
  await drawContent(context);
  return {
    path: await files.writeTemporaryBlob(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 })),
    width,
    height,
  };
}

export function createBrowserImages(files: BrowserFileStore): ImageService {
  return {
    async resizeImage(path, { maxEdge, crop }) {
      const bitmap = await createImageBitmap(files.readBlob(path));
      const { source, output } = computeResizeGeometry(bitmap, maxEdge, crop);
      return renderJpeg(files, output, (context) => {
        context.imageSmoothingQuality = 'high';
        context.drawImage(
          bitmap,
          source.originX,
          source.originY,
          source.width,
          source.height,
          0,
          0,
          output.width,
          output.height,
        );
      });
    },
  };
}
