import type { Services } from '../../services';
import type { MediaStore } from '../../storage/MediaStore';

const THUMBNAIL_MAX_EDGE = 480;

/** Thumbnails are generated one at a time, because each decodes a full-size image. */
let lastRequest: Promise<unknown> = Promise.resolve();

/** Resolves with the path of the image's thumbnail, which is generated on first use. */
export async function ensureThumbnail(
  { files, images }: Pick<Services, 'files' | 'images'>,
  media: MediaStore,
  mediaFile: string,
): Promise<string> {
  const thumbnailPath = media.getThumbnailPath(mediaFile);
  if (files.exists(thumbnailPath)) return thumbnailPath;
  const request = lastRequest.then(async () => {
    if (files.exists(thumbnailPath)) return;
    const thumbnail = await images.resizeImage(media.getPath(mediaFile), { maxEdge: THUMBNAIL_MAX_EDGE });
    // The project may have been deleted meanwhile; moving the file would recreate its directory.
    if (files.exists(media.getPath(mediaFile))) files.movePath(thumbnail.path, thumbnailPath);
  });
  lastRequest = request.catch(() => undefined);
  await request;
  return thumbnailPath;
}
