import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { Platform } from 'react-native';

import { computeResizeGeometry } from '../domain/common/imageGeometry';
import type { ImageService } from '../services';
import { getFileName } from '../storage/paths';
import { adoptCacheFile, fileStore } from './fileStore';

/** Android's JPEG encoder turns transparent pixels black, which would erase a line drawing. iOS turns them white. */
function selectFormat(path: string): SaveFormat {
  return Platform.OS === 'android' && /\.(png|gif|webp)$/i.test(path) ? SaveFormat.PNG : SaveFormat.JPEG;
}

export const imageService: ImageService = {
  async resizeImage(path, { maxEdge, crop }) {
    const context = ImageManipulator.manipulate(fileStore.getUri(path));
    let original: ImageRef | undefined;
    let resized: ImageRef | undefined;
    try {
      original = await context.renderAsync();
      const { source, output } = computeResizeGeometry(original, maxEdge, crop);
      resized = await context.crop(source).resize(output).renderAsync();
      const { uri, width, height } = await resized.saveAsync({ format: selectFormat(path), compress: 0.8 });
      return { path: adoptCacheFile(uri, getFileName(uri)), width, height };
    } finally {
      for (const nativeObject of [resized, original, context]) nativeObject?.release();
    }
  },
};
