import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button, ButtonRow } from '../../components/Button';
import { RowGroup, Section } from '../../components/Card';
import { Chip, ChipGroup } from '../../components/Chip';
import { pickPhoto } from '../../components/media/pickPhoto';
import { runAction } from '../../components/overlay/dialogs';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { ValueRow } from '../../components/ValueRow';
import {
  createDatasheetTransaction,
  DATASHEET_SECTION_NAMES,
  getDatasheetSection,
  listSuggestedLabels,
  type DatasheetEdit,
} from '../../domain/documents/datasheet';
import type { DatasheetRow, DatasheetSection } from '../../domain/documents/types';
import { useServices } from '../../hooks/useRuntime';
import { useSession } from '../../hooks/useSession';
import { createSelectedRowStyle, spacing, TOUCH_TARGET, useStyles, type Theme } from '../../theme';
import { DatasheetImages } from './DatasheetImages';
import { promptForRow } from './promptForRow';

interface DatasheetSectionEditorProps {
  section: DatasheetSection;
  /** The row that a jump link leads to. It is marked and scrolled into view. */
  targetRowId?: string;
}

export function DatasheetSectionEditor({ section, targetRowId }: DatasheetSectionEditorProps) {
  const styles = useStyles(createStyles);
  const services = useServices();
  const { store } = useSession();
  const scrollRef = useRef<ScrollView>(null);
  const sectionName = DATASHEET_SECTION_NAMES[section.id];
  const suggestedLabels = listSuggestedLabels(section);

  const commitEdit = (edit: DatasheetEdit) => {
    const currentSection = getDatasheetSection(store.getState().datasheetSections, section.id);
    const transaction = createDatasheetTransaction(store.context, currentSection, edit);
    if (transaction) store.commitTransaction(transaction);
  };
  const editRow = async (row: DatasheetRow) => {
    const edit = await promptForRow({ sectionName, row, isNew: !section.rows.includes(row) });
    if (edit) commitEdit(edit);
  };
  const addRow = (label = '') => editRow({ id: store.context.generateId(), label, value: '' });
  const addImage = () =>
    runAction('The image could not be added', async () => {
      const image = await pickPhoto(services);
      if (image) commitEdit({ type: 'addImage', imageFile: store.media.addImage(image.path) });
    });

  return (
    <View style={styles.container}>
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        <RowGroup>
          {section.rows.length === 0 && (
            <Row title="No rows yet" subtitle="Tap a suggestion, or add a row of your own." />
          )}
          {section.rows.map((row) => (
            <Touchable
              key={row.id}
              aria-label={`${row.label}: ${row.value || 'empty'}`}
              onPress={() => editRow(row)}
              style={[styles.row, row.id === targetRowId && styles.targetRow]}
              onLayout={({ nativeEvent }) => {
                if (row.id === targetRowId)
                  scrollRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
              }}
            >
              <ValueRow label={row.label} value={row.value || 'empty'} color={row.value ? 'main' : 'muted'} />
            </Touchable>
          ))}
        </RowGroup>
        {section.imageFiles.length > 0 && (
          <DatasheetImages
            sectionName={sectionName}
            imageFiles={section.imageFiles}
            onDelete={(imageFile) => commitEdit({ type: 'deleteImage', imageFile })}
          />
        )}
        {suggestedLabels.length > 0 && (
          <Section title="Suggested">
            <ChipGroup>
              {suggestedLabels.map((label) => (
                <Chip key={label} icon="add" label={label} onPress={() => addRow(label)} />
              ))}
            </ChipGroup>
          </Section>
        )}
      </ScrollView>
      <ButtonRow>
        <Button isStretched icon="camera-outline" label="Add image" onPress={addImage} />
        <Button isStretched variant="primary" icon="add" label="Add row" onPress={addRow} />
      </ButtonRow>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
    targetRow: createSelectedRowStyle(colors),
    container: { flex: 1, gap: spacing.sm, paddingBottom: spacing.sm },
    content: { gap: spacing.md, paddingBottom: spacing.sm },
  });
