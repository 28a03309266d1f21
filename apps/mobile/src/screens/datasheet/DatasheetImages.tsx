import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { ImageViewer } from '../../components/media/ImageViewer';
import { Thumbnail } from '../../components/media/Thumbnail';
import { confirmAction } from '../../components/overlay/dialogs';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../theme';

interface DatasheetImagesProps {
  sectionName: string;
  imageFiles: readonly string[];
  onDelete: (imageFile: string) => void;
}

export function DatasheetImages({ sectionName, imageFiles, onDelete }: DatasheetImagesProps) {
  const [openFile, setOpenFile] = useState<string>();
  const getLabel = (imageFile: string) => `${sectionName} image ${imageFiles.indexOf(imageFile) + 1}`;
  const deleteImage = async (imageFile: string) => {
    const isConfirmed = await confirmAction({
      title: 'Delete this image?',
      message: 'It is deleted from the project. This cannot be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setOpenFile(undefined);
    onDelete(imageFile);
  };
  return (
    <Section title="Images">
      <View style={styles.grid}>
        {imageFiles.map((imageFile) => (
          <Touchable
            key={imageFile}
            aria-label={`Open ${getLabel(imageFile)}`}
            onPress={() => setOpenFile(imageFile)}
          >
            <Thumbnail mediaFile={imageFile} label={getLabel(imageFile)} style={styles.thumbnail} />
          </Touchable>
        ))}
      </View>
      {openFile ? (
        <ImageViewer
          mediaFile={openFile}
          title={getLabel(openFile)}
          footer={
            <Button
              variant="danger"
              icon="trash-outline"
              label="Delete image"
              onPress={() => deleteImage(openFile)}
            />
          }
          onClose={() => setOpenFile(undefined)}
        />
      ) : null}
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  thumbnail: { width: 104, height: 104 },
});
