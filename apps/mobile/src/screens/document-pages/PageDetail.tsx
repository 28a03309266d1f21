import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AutosaveTextField } from '../../components/form/AutosaveTextField';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { FormScrollView } from '../../components/form/FormScrollView';
import { IconButton } from '../../components/IconButton';
import { ImageViewer } from '../../components/media/ImageViewer';
import { ZoomableImage } from '../../components/media/ZoomableImage';
import { Text } from '../../components/Text';
import type { DocumentPage } from '../../domain/documents/types';
import { spacing } from '../../theme';
import type { PageActions } from './usePageActions';

interface PageDetailProps {
  page: DocumentPage;
  pages: readonly DocumentPage[];
  actions: PageActions;
  onSelect: (page: DocumentPage) => void;
}

/** Give it a `key` per page, so that zoom and notes start afresh. */
export function PageDetail({ page, pages, actions, onSelect }: PageDetailProps) {
  const [isFullscreen, setIsFullscreen] = useState(false);
  const index = pages.indexOf(page);
  const previousPage = pages[index - 1];
  const nextPage = pages[index + 1];
  return (
    <View style={styles.container}>
      {page.imageFile ? (
        <RowGroup style={styles.flex}>
          <ZoomableImage key={page.imageFile} mediaFile={page.imageFile} label={page.name} />
        </RowGroup>
      ) : (
        <Button icon="image-outline" label="Add image" onPress={() => actions.showImageMenu(page)} />
      )}
      <View style={styles.pager}>
        <IconButton
          icon="arrow-back"
          label="Previous page"
          disabled={!previousPage}
          onPress={() => previousPage && onSelect(previousPage)}
        />
        <Text variant="captionStrong">{`${index + 1} of ${pages.length}`}</Text>
        <IconButton
          icon="arrow-forward"
          label="Next page"
          disabled={!nextPage}
          onPress={() => nextPage && onSelect(nextPage)}
        />
        <View style={styles.flex} />
        {page.imageFile ? (
          <IconButton icon="expand-outline" label="Full screen" onPress={() => setIsFullscreen(true)} />
        ) : null}
      </View>
      <FormScrollView style={styles.notes}>
        <AutosaveTextField
          multiline
          label="Notes"
          placeholder="What should the next person know?"
          autoCapitalize="sentences"
          numberOfLines={page.imageFile ? 4 : 14}
          value={page.notes}
          onCommit={(notes) => actions.commitEdit({ type: 'setNotes', pageId: page.id, notes })}
        />
      </FormScrollView>
      {isFullscreen && page.imageFile ? (
        <ImageViewer mediaFile={page.imageFile} title={page.name} onClose={() => setIsFullscreen(false)} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, paddingBottom: spacing.md },
  flex: { flex: 1 },
  pager: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  notes: { flexGrow: 0 },
});
