import { Image } from 'expo-image';

import { Thumbnail } from '../../../../components/media/Thumbnail';
import type { Rectangle } from '../../../../domain/common/fields';
import type { SchemaImage } from '../../../../domain/schema/types';
import { useServices } from '../../../../hooks/useRuntime';
import { useSession } from '../../../../hooks/useSession';

/** In points. A larger image is loaded at full resolution. */
const MAX_THUMBNAIL_EDGE = 240;

interface CanvasImageProps {
  image: SchemaImage;
  region: Rectangle;
  scale: number;
}

export function CanvasImage({ image, region, scale }: CanvasImageProps) {
  const { files } = useServices();
  const path = useSession().store.media.getPath(image.file);
  const uri = files.exists(path) ? files.getUri(path) : undefined;
  const style = {
    position: 'absolute',
    left: (image.x - region.x) * scale,
    top: (image.y - region.y) * scale,
    width: image.w * scale,
    height: image.h * scale,
    borderRadius: 0,
  } as const;
  if (!uri || Math.max(style.width, style.height) <= MAX_THUMBNAIL_EDGE)
    return <Thumbnail mediaFile={image.file} label="Inserted image" contentFit="contain" style={style} />;
  return (
    <Image
      accessibilityLabel="Inserted image"
      source={uri}
      contentFit="contain"
      cachePolicy="memory"
      style={style}
    />
  );
}
