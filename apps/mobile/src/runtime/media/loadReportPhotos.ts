import type { TaskMonitor } from '../../domain/common/task';
import type { IoPoint } from '../../domain/io/types';
import type { Services } from '../../services';
import type { MediaStore } from '../../storage/MediaStore';
import { ensureThumbnail } from './thumbnails';

/** Resolves with the thumbnails as data URIs by point ID. Full-size photos would exhaust the print view's memory. */
export async function loadReportPhotos(
  services: Pick<Services, 'files' | 'images'>,
  media: MediaStore,
  points: readonly IoPoint[],
  monitor: TaskMonitor,
): Promise<Map<string, string>> {
  const photos = points.flatMap(({ id, tag, photoFile }) => (photoFile ? { id, tag, photoFile } : []));
  const dataUris = new Map<string, string>();
  for (const { id, tag, photoFile } of photos) {
    await monitor.reportProgress(dataUris.size / photos.length);
    const dataUri = await ensureThumbnail(services, media, photoFile).then(
      (path) => media.readDataUri(path),
      () => undefined,
    );
    if (!dataUri) throw new Error(`The photo of ${tag} cannot be read. Replace it, or print without photos.`);
    dataUris.set(id, dataUri);
  }
  return dataUris;
}
