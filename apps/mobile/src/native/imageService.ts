import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { computeResizeGeometry } from '../domain/common/imageGeometry';
import type { ImageService } from '../services';
import { adoptCacheFile, fileStore } from './fileStore';

export const imageService: ImageService = {
  async resizeImage(path, { maxEdge, crop }) {
    const context = ImageManipulator.manipulate(fileStore.getUri(path));
    const original = await context.renderAsync();
    const { source, output } = computeResizeGeometry(original, maxEdge, crop);
    const resized = await context.crop(source).resize(output).renderAsync();
    const { uri, width, height } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
    for (const nativeObject of [resized, original, context]) nativeObject.release();
    return { path: adoptCacheFile(uri, 'image.jpg'), width, height };
  },
};
