import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { Button, ButtonRow } from '../../../../components/Button';
import { EmptyState } from '../../../../components/EmptyState';
import { SearchField } from '../../../../components/form/TextField';
import { GroupedList } from '../../../../components/list/GroupedList';
import { PHOTO_MAX_EDGE } from '../../../../components/media/pickPhoto';
import { Thumbnail } from '../../../../components/media/Thumbnail';
import { Notice } from '../../../../components/Notice';
import { runAction } from '../../../../components/overlay/dialogs';
import { Sheet } from '../../../../components/overlay/Sheet';
import { Row } from '../../../../components/Row';
import { Text } from '../../../../components/Text';
import type { Rectangle } from '../../../../domain/common/fields';
import { createPageMatcher, MIN_SEARCHABLE_PAGE_COUNT } from '../../../../domain/documents/pageSearch';
import { useServices } from '../../../../hooks/useRuntime';
import { useProjectState, useSession } from '../../../../hooks/useSession';
import { insertImage } from '../editorActions';
import type { EditorProps } from '../SchemaEditor';
import { CropEditor } from './CropEditor';

const INITIAL_CROP: Rectangle = { x: 0.25, y: 0.25, w: 0.5, h: 0.5 };

interface PlanImage {
  name: string;
  imageFile: string;
}

function CropSheet({ editor, page, onClose }: EditorProps & { page: PlanImage; onClose: () => void }) {
  const { files, images } = useServices();
  const { media } = useSession().store;
  const crop = useSharedValue(INITIAL_CROP);
  const [isBusy, setIsBusy] = useState(false);
  const path = media.getPath(page.imageFile);

  const insertClip = async (area?: Rectangle) => {
    setIsBusy(true);
    await runAction('The clip could not be inserted', async () => {
      const clip = await images.resizeImage(path, { maxEdge: PHOTO_MAX_EDGE, crop: area });
      insertImage(editor, media, clip, `clip of ${page.name}`);
      editor.closeSheet();
    });
    setIsBusy(false);
  };

  if (!files.exists(path)) {
    return (
      <Sheet title={page.name} onClose={onClose}>
        <Notice
          tone="error"
          title="The image file is missing"
          message="Add the page to the distribution plan again."
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      label="Clip"
      title={page.name}
      layout="fullscreen"
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button isStretched label="Whole page" disabled={isBusy} onPress={() => insertClip()} />
          <Button
            isStretched
            variant="primary"
            label="Insert clip"
            isBusy={isBusy}
            onPress={() => insertClip(crop.get())}
          />
        </ButtonRow>
      }
    >
      <CropEditor uri={files.getUri(path)} label={page.name} crop={crop} />
    </Sheet>
  );
}

export function PlanClipSheet({ editor }: EditorProps) {
  const planPages = useProjectState((state) => state.planPages);
  const pages = planPages.flatMap(({ imageFile, ...page }) => (imageFile ? { ...page, imageFile } : []));
  const [selectedPage, setSelectedPage] = useState<PlanImage>();
  const [query, setQuery] = useState('');
  const closeSheet = () => editor.closeSheet();

  if (selectedPage)
    return <CropSheet editor={editor} page={selectedPage} onClose={() => setSelectedPage(undefined)} />;
  if (pages.length === 1 && pages[0])
    return <CropSheet editor={editor} page={pages[0]} onClose={closeSheet} />;
  if (pages.length === 0) {
    const openPlan = () => {
      closeSheet();
      router.push('/project/plan');
    };
    return (
      <Sheet
        title="No plan pages yet"
        onClose={closeSheet}
        footer={<Button variant="primary" label="Open the distribution plan" onPress={openPlan} />}
      >
        <Text color="secondary">
          Add photos or a PDF to the distribution plan first, then clip a part of it here.
        </Text>
      </Sheet>
    );
  }
  return (
    <Sheet label="Distribution plan" title="Choose a page" layout="fill" onClose={closeSheet}>
      {pages.length >= MIN_SEARCHABLE_PAGE_COUNT && (
        <SearchField label="Search pages" value={query} onChangeText={setQuery} />
      )}
      <GroupedList
        scrollResetKey={query}
        data={pages.filter(createPageMatcher(query))}
        ListEmptyComponent={
          <EmptyState icon="search" title="No pages match" message="The search covers names and notes." />
        }
        keyExtractor={({ id }) => id}
        renderRow={(page) => (
          <Row
            hasChevron
            leading={<Thumbnail mediaFile={page.imageFile} label={page.name} style={styles.thumbnail} />}
            title={page.name}
            accessibilityLabel={page.name}
            onPress={() => setSelectedPage(page)}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 88, height: 62 } });
