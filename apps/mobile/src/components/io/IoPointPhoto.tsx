import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ImageViewer } from '../media/ImageViewer';
import { Thumbnail } from '../media/Thumbnail';
import { Touchable } from '../Touchable';

interface IoPointPhotoProps {
  tag: string;
  photoFile: string;
}

/** A thumbnail that opens the zoomable full view. */
export function IoPointPhoto({ tag, photoFile }: IoPointPhotoProps) {
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  return (
    <>
      <Touchable aria-label="View photo" onPress={() => setIsViewerOpen(true)}>
        <Thumbnail
          mediaFile={photoFile}
          label={`Photo of ${tag}`}
          contentFit="contain"
          style={styles.photo}
        />
      </Touchable>
      {isViewerOpen && (
        <ImageViewer mediaFile={photoFile} title={tag} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ photo: { height: 180 } });
