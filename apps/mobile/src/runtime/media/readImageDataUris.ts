import type { TaskMonitor } from '../../domain/common/task';
import type { MediaStore } from '../../storage/MediaStore';

/** Reads full-size images for a report, by media file name. A missing file has no entry. */
export async function readImageDataUris(
  media: MediaStore,
  mediaFiles: readonly string[],
  monitor: TaskMonitor,
): Promise<Map<string, string>> {
  const dataUris = new Map<string, string>();
  for (const [index, mediaFile] of mediaFiles.entries()) {
    const dataUri = media.readDataUri(media.getPath(mediaFile));
    if (dataUri) dataUris.set(mediaFile, dataUri);
    await monitor.reportProgress((index + 1) / mediaFiles.length);
  }
  return dataUris;
}
